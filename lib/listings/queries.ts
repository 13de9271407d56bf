import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { createListingRequest, type ListingRequestInput } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { getListingOptions } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

/** The listing that the route's `listingId` names. */
export function useRouteListingQuery() {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return useQuery(getListingOptions({ path: { listing_id: listingId } }));
}

export function useCreateRequest(listingId: string, onCreated: (inquiryId: string) => void) {
  const path = { listing_id: listingId };
  return useApiMutation({
    mutationFn: (body: ListingRequestInput) =>
      sendIdempotently('createListingRequest', [path, body], (headers) =>
        createListingRequest({ path, body, headers }),
      ),
    invalidates: ['listings'],
    onSuccess: ({ data }) => onCreated(data.inquiry_id),
  });
}
