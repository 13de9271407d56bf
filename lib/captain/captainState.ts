import { useQuery } from '@tanstack/react-query';

import type { CaptainState } from '@/lib/api/generated';
import { getCaptainStateOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS, queryClient } from '@/lib/api/queryClient';

export function useCaptainStateQuery() {
  return useQuery({
    ...getCaptainStateOptions(),
    refetchInterval: ({ state }) => state.data?.is_online !== false && POLL_INTERVAL_MS,
  });
}

export function updateCaptainState(update: (state: CaptainState) => CaptainState): void {
  queryClient.setQueryData(getCaptainStateOptions().queryKey, (state) => state && update(state));
}
