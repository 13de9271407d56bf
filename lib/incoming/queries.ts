import { useQuery } from '@tanstack/react-query';

import { useVendorPath } from '@/lib/account/staffVendor';
import type { VendorOrderOut } from '@/lib/api/generated';
import { listOpenVendorOrdersOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';

export function useOpenOrdersQuery(isEnabled = true) {
  return useQuery({
    ...listOpenVendorOrdersOptions({ path: useVendorPath() }),
    refetchInterval: POLL_INTERVAL_MS,
    enabled: isEnabled,
  });
}

export function useOrderPath(order: Pick<VendorOrderOut, 'id'>): { vendor_id: string; order_id: string } {
  return { ...useVendorPath(), order_id: order.id };
}
