import { useQuery } from '@tanstack/react-query';

import type { Topic, VendorOrderOut } from '@/lib/api/generated';
import { listOpenVendorOrdersOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useVendorPath } from '@/lib/vendorSettings/useVendorSettings';

export const ORDER_TOPICS: Topic[] = ['orders'];

export function useOpenOrdersQuery() {
  return useQuery({ ...listOpenVendorOrdersOptions({ path: useVendorPath() }), refetchInterval: POLL_INTERVAL_MS });
}

export function useOrderPath(order: Pick<VendorOrderOut, 'id'>): { vendor_id: string; order_id: string } {
  return { ...useVendorPath(), order_id: order.id };
}
