import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import { showToast } from '@/lib/toast';

import { translateError } from './errors';
import type { Topic } from './generated';
import { invalidateTopics } from './queryClient';

type Options<Data, Failure, Variables> = UseMutationOptions<Data, Failure, Variables> & {
  /** The topics to refetch afterwards. A failure refetches them too, because it often means that they are stale. */
  invalidates?: Topic[];
};

/** `useMutation` that refetches what it changed, and shows a failure as a toast unless `onError` is given. */
export function useApiMutation<Data, Failure, Variables>({
  invalidates = [],
  ...options
}: Options<Data, Failure, Variables>) {
  return useMutation({
    onError: (error) => showToast(translateError(error), 'danger'),
    ...options,
    async onSuccess(...parameters) {
      await invalidateTopics(invalidates);
      await options.onSuccess?.(...parameters);
    },
    onSettled(data, error, ...parameters) {
      if (error) void invalidateTopics(invalidates);
      return options.onSettled?.(data, error, ...parameters);
    },
  });
}
