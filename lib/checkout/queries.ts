import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { calculateQuote, listScheduleTimes } from '@/lib/api/generated';

import type { OrderContent } from './content';

// These reads are POST requests, for which no query options are generated.
const TAGS = ['checkout', 'addresses'];

export function useQuoteQuery(content: OrderContent | undefined, points = 0) {
  const body = content && { content, points };
  return useQuery({
    queryKey: [{ _id: 'calculateQuote', tags: TAGS, body }],
    queryFn: body ? async ({ signal }) => (await calculateQuote({ body, signal })).data : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useScheduleTimesQuery(content: OrderContent) {
  return useQuery({
    queryKey: [{ _id: 'listScheduleTimes', tags: TAGS, content }],
    queryFn: async ({ signal }) => (await listScheduleTimes({ body: { content }, signal })).data.items,
    gcTime: 0,
  });
}
