import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { InquiryDetail } from '@/lib/api/generated';
import { listInquiryMessagesInfiniteOptions, markInquiryReadMutation } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';

/** An inquiry's messages, newest first. They are marked read while the screen is in front. */
export function useInquiryMessages({ id, unread_count }: InquiryDetail) {
  const query = useInfiniteQuery({
    ...listInquiryMessagesInfiniteOptions({ path: { inquiry_id: id } }),
    ...CURSOR_PAGINATION,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const messages = query.data?.pages.flatMap((page) => page.items);
  const newestNumber = messages?.[0]?.number;
  const isFocused = useIsFocused();
  // A failure only leaves the unread badge, so it shows no toast.
  const { mutate: markRead } = useApiMutation({
    ...markInquiryReadMutation(),
    invalidates: ['listings'],
    onError: undefined,
  });

  useEffect(() => {
    if (!isFocused || unread_count === 0 || !newestNumber) return;
    markRead({ path: { inquiry_id: id }, body: { message_number: newestNumber } });
  }, [id, isFocused, markRead, newestNumber, unread_count]);

  return { query, messages };
}
