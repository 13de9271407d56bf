import { type InfiniteData, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useAddressesQuery, useSelectedAddress } from '@/lib/addresses/selectedAddress';
import type { VendorDetail, VendorPage } from '@/lib/api/generated';
import { getVendorOptions, listProductsInfiniteOptions, listVendorsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, queryClient } from '@/lib/api/queryClient';

import { selectCatalogRows } from './catalogRows';
import type { ShopCategory } from './categories';
import { buildFilterQuery, type VendorFilters } from './filters';

export type Destination = { lat: number; lng: number };

/** Results for typed text leave the cache soon, so that they do not fill the device's storage. */
export const SEARCH_CACHE_OPTIONS = { gcTime: 60_000, placeholderData: keepPreviousData };

export function useDestination(): Destination | undefined {
  const address = useSelectedAddress();
  return address && { lat: address.lat, lng: address.lng };
}

export function useVendorListQuery(
  category: ShopCategory,
  destination: Destination,
  text: string,
  filters: VendorFilters,
) {
  return useInfiniteQuery({
    ...listVendorsInfiniteOptions({ query: { category, ...destination, q: text, ...buildFilterQuery(filters) } }),
    ...CURSOR_PAGINATION,
    ...(text ? SEARCH_CACHE_OPTIONS : { placeholderData: keepPreviousData }),
  });
}

function findListedVendor(vendorId: string): VendorDetail | undefined {
  const vendor = queryClient
    .getQueriesData<InfiniteData<VendorPage>>({ queryKey: [{ _id: 'listVendors', _infinite: true }], type: 'active' })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === vendorId);
  return vendor && { ...vendor, address_text: '', open_hours: [], sections: [] };
}

/** The vendor with its delivery terms for the selected address. */
export function useVendorQuery(vendorId: string) {
  const { isLoading: areAddressesLoading } = useAddressesQuery();
  return useQuery({
    ...getVendorOptions({ path: { vendor_id: vendorId }, query: useDestination() }),
    enabled: !areAddressesLoading,
    placeholderData: (previous) => (previous?.id === vendorId ? previous : findListedVendor(vendorId)),
  });
}

export function useCatalogQuery(vendorId: string, sectionId: string | undefined, text: string) {
  return useInfiniteQuery({
    ...listProductsInfiniteOptions({ path: { vendor_id: vendorId }, query: { section_id: sectionId, q: text } }),
    ...CURSOR_PAGINATION,
    ...(text ? SEARCH_CACHE_OPTIONS : {}),
    select: selectCatalogRows,
  });
}
