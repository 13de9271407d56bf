import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { CustomerOrder, CustomerOrderSummary, OrderTracking } from '@/lib/api/generated';
import { getOrderOptions, listOrdersInfiniteOptions, trackOrderOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';

export function isOrderOpen(order: Pick<CustomerOrderSummary, 'closed_at'>): boolean {
  return order.closed_at === null;
}

export function hasOpenDispute(order: CustomerOrder): boolean {
  return order.dispute?.outcome === null;
}

/** The customer's orders, newest first. Home and the Orders tab share this query. */
export function useOrders() {
  return useInfiniteQuery({
    ...listOrdersInfiniteOptions(),
    ...CURSOR_PAGINATION,
    refetchInterval: ({ state }) => (state.data?.pages[0]?.items.some(isOrderOpen) ? POLL_INTERVAL_MS : false),
  });
}

export function useRecentOrders(): CustomerOrderSummary[] {
  return useOrders().data?.pages[0]?.items ?? [];
}

export function useOrder(orderId: string) {
  return useQuery({
    ...getOrderOptions({ path: { order_id: orderId } }),
    refetchInterval: ({ state: { data } }) =>
      data && (isOrderOpen(data) || hasOpenDispute(data)) ? POLL_INTERVAL_MS : false,
  });
}

/** Selects one field, so that a component re-renders only when that field changes. */
export function useOrderTracking<Field extends keyof OrderTracking>(orderId: string, field: Field) {
  return useQuery({
    ...trackOrderOptions({ path: { order_id: orderId } }),
    select: (tracking) => tracking[field],
    refetchInterval: POLL_INTERVAL_MS,
    // A position from an earlier visit would show as delayed until the refetch.
    gcTime: 0,
  }).data;
}
