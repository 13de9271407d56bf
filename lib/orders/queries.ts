import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { CustomerOrder, CustomerOrderSummary, OrderTracking } from '@/lib/api/generated';
import { getOrderOptions, listOrdersInfiniteOptions, listOrdersOptions, trackOrderOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';

/** The largest page that the server returns. */
const MAX_ACTIVE_ORDER_COUNT = 100;

export function isOrderOpen(order: Pick<CustomerOrderSummary, 'closed_at'>): boolean {
  return order.closed_at === null;
}

export function hasOpenDispute(order: CustomerOrder): boolean {
  return order.dispute?.outcome === null;
}

/** The customer's orders, newest first. */
export function useOrders() {
  return useInfiniteQuery({
    ...listOrdersInfiniteOptions(),
    ...CURSOR_PAGINATION,
    refetchInterval: ({ state }) => (state.data?.pages[0]?.items.some(isOrderOpen) ? POLL_INTERVAL_MS : false),
  });
}

/** The open orders, however old. An order in progress comes before a scheduled one. */
export function useActiveOrders() {
  return useQuery({
    ...listOrdersOptions({ query: { is_active: true, limit: MAX_ACTIVE_ORDER_COUNT } }),
    refetchInterval: ({ state }) => (state.data?.items.length ? POLL_INTERVAL_MS : false),
    select: ({ items }) => [
      ...items.filter(({ stage }) => stage !== 'scheduled'),
      ...items.filter(({ stage }) => stage === 'scheduled'),
    ],
  });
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
