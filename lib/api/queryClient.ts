import { type Query, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { probeServer } from './connectivity';
import { isTimeoutError } from './errors';
import type { Topic } from './generated';

/** Live screens poll at this interval, so that they work without the WebSocket. */
export const POLL_INTERVAL_MS = 10_000;
export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Spread after generated infinite query options. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
  // The generated options type `select` with an unresolved parameter, which would become the type of `data`.
  select: undefined,
};

function shouldRetry(failureCount: number, error: Error): boolean {
  if (isTimeoutError(error)) void probeServer();
  const isTransient = isAxiosError(error) && (error.code === 'ERR_NETWORK' || (error.status ?? 0) >= 500);
  return isTransient && failureCount < 2;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 5000, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry },
    // A mutation fails at once when offline, rather than running later by surprise.
    mutations: { networkMode: 'always' },
  },
});

/** Generated query keys carry the OpenAPI tags of their endpoint. */
export function hasTopic(query: Query, topics: readonly Topic[]): boolean {
  const [key] = query.queryKey as [{ tags?: Topic[] }];
  return key.tags?.some((tag) => topics.includes(tag)) ?? false;
}

export function invalidateTopics(topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({ predicate: (query) => hasTopic(query, topics) });
}
