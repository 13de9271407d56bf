import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { listProductsByIdsOptions } from '@/lib/api/queries';

import { refreshProducts, useCartStore } from './cartStore';

/** Updates the prices, stock and options of the products in the cart. */
export function useCartRefresh(): void {
  // Fixed at mount, so that removing a line causes no request.
  const [ids] = useState(() => [...new Set(useCartStore.getState().lines.map(({ product }) => product.id))]);
  const { data, isFetchedAfterMount, isSuccess } = useQuery({
    ...listProductsByIdsOptions({ query: { ids } }),
    refetchOnMount: 'always',
    gcTime: 0,
  });

  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) refreshProducts(ids, data);
  }, [ids, data, isFetchedAfterMount, isSuccess]);
}
