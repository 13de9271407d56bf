import { useInfiniteQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { listVendorReviewsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';

import { ReviewCard } from './ReviewCard';
import { ReviewList } from './ReviewList';

export function VendorReviewsScreen() {
  const { vendorId } = useLocalSearchParams<{ vendorId: string }>();
  const query = useInfiniteQuery({
    ...listVendorReviewsInfiniteOptions({ path: { vendor_id: vendorId } }),
    ...CURSOR_PAGINATION,
  });
  return <ReviewList vendorId={vendorId} query={query} renderReview={(review) => <ReviewCard review={review} />} />;
}
