import { type InfiniteData, type UseInfiniteQueryResult, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import type { VendorOut, VendorReview } from '@/lib/api/generated';
import { getVendorOptions } from '@/lib/api/queries';
import { formatNumber, useFormatter } from '@/lib/i18n/format';

type ReviewListProps<Review> = {
  vendorId: string;
  query: UseInfiniteQueryResult<InfiniteData<{ items: Review[] }>, unknown>;
  renderReview(review: Review): ReactElement;
};

/** A screen with a vendor's average above a list of its ratings. */
export function ReviewList<Review extends VendorReview>({ vendorId, query, renderReview }: ReviewListProps<Review>) {
  const { t } = useTranslation();
  const { data: vendor, isLoading, refetch } = useQuery(getVendorOptions({ path: { vendor_id: vendorId } }));
  const hasAverage = vendor !== undefined && vendor.rating_count > 0;
  return (
    <Screen header={<Header title={t('rating.reviews.title')} />}>
      <PagedList
        query={query}
        onRefresh={refetch}
        header={
          isLoading ? <Skeleton height={148} radius={radii.card} /> : hasAverage && <AverageCard vendor={vendor} />
        }
        renderItem={renderReview}
        empty={
          <EmptyState
            illustration="chat"
            title={t(hasAverage ? 'rating.reviews.unlistedTitle' : 'rating.reviews.emptyTitle')}
            message={t(hasAverage ? 'rating.reviews.unlistedMessage' : 'rating.reviews.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function AverageCard({ vendor }: { vendor: VendorOut }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const count = vendor.rating_count;
  return (
    <FigureCard
      label={pickName(vendor)}
      figure={vendor.rating_avg.toFixed(1)}
      detail={t('rating.reviews.total', { count, total: formatNumber(count) })}
      illustration="star"
    />
  );
}
