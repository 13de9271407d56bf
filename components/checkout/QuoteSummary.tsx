import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { AmountsSkeleton, ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getErrorCode } from '@/lib/api/errors';
import type { OrderType, Quote } from '@/lib/api/generated';
import { goBack } from '@/lib/navigation';

import { TotalsCard } from './TotalsCard';

/** The rows and totals that a quote fills in. */
export function QuoteSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={4} pictureSize={40} />
      <AmountsSkeleton />
    </>
  );
}

export function QuoteSummary({ query, orderType }: { query: UseQueryResult<Quote>; orderType: OrderType }) {
  const { t } = useTranslation();
  const errorCode = getErrorCode(query.error);
  const isRefused = errorCode && errorCode !== 'internal_error' && errorCode !== 'service_unavailable';

  if (isRefused) {
    return (
      <ErrorNotice error={query.error}>
        <Button isCompact variant="secondary" title={t('checkout.reviewOrder')} onPress={goBack} />
      </ErrorNotice>
    );
  }
  if (!query.data || query.isError) return <QueryPlaceholder query={query} skeleton={<QuoteSkeleton />} />;
  return (
    <>
      <TotalsCard totals={query.data} distanceKm={query.data.distance_km} isBudget={orderType === 'errand'} />
      {query.data.earned_points > 0 && (
        <Text variant="caption" color="muted" align="center">
          {t('checkout.earnedPoints', { points: t('units.points', { count: query.data.earned_points }) })}
        </Text>
      )}
    </>
  );
}
