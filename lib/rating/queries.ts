import { useQuery } from '@tanstack/react-query';

import { getOrderRatingsOptions } from '@/lib/api/queries';

export function useOrderRatings(orderId: string) {
  return useQuery(getOrderRatingsOptions({ path: { order_id: orderId } }));
}
