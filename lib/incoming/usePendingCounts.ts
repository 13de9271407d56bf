import { useInfiniteQuery } from '@tanstack/react-query';

import { useCurrentVendor, useVendorPath } from '@/lib/account/staffVendor';
import { listVendorInquiriesInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useAgendaOverviewQuery } from '@/lib/bookings/staffQueries';
import { useRequestInboxQuery } from '@/lib/pharmacy/staffQueries';
import { hasDelivery } from '@/lib/vendors/categories';

import { useOpenOrdersQuery } from './queries';
import { isAwaitingStaff } from './stages';

/** The orders, prescription requests, bookings and inquiries that await an answer from the current vendor. */
export function usePendingCounts() {
  const { category } = useCurrentVendor();
  const orders = useOpenOrdersQuery(hasDelivery(category)).data;
  const requests = useRequestInboxQuery('open', category === 'pharmacy').data?.pages.flatMap(({ items }) => items);
  const agenda = useAgendaOverviewQuery(category === 'medical').data;
  const inquiries = useInfiniteQuery({
    ...listVendorInquiriesInfiniteOptions({ path: useVendorPath() }),
    ...CURSOR_PAGINATION,
    refetchInterval: POLL_INTERVAL_MS,
    enabled: category === 'rental',
  }).data?.pages.flatMap(({ items }) => items);

  return {
    orderCount: orders?.filter(isAwaitingStaff).length,
    requestCount: requests?.filter(({ status }) => status === 'new').length,
    bookingCount: agenda?.pending_count,
    inquiryCount: inquiries?.filter(({ unread_count }) => unread_count > 0).length,
  };
}
