import { useInfiniteQuery } from '@tanstack/react-query';

import { useVendorPath } from '@/lib/account/staffVendor';
import { listStaffPrescriptionRequestsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';

export function useRequestInboxQuery(filter: 'open' | 'past', isEnabled = true) {
  const isOpen = filter === 'open';
  return useInfiniteQuery({
    ...listStaffPrescriptionRequestsInfiniteOptions({ path: useVendorPath(), query: { is_open: isOpen } }),
    ...CURSOR_PAGINATION,
    refetchInterval: isOpen && POLL_INTERVAL_MS,
    enabled: isEnabled,
  });
}
