import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Text } from '@/components/ui/Text';
import { getErrorCode, translateError } from '@/lib/api/errors';
import type { OrderType, Quote } from '@/lib/api/generated';
import { goBack } from '@/lib/navigation';

import { TotalsCard } from './TotalsCard';

export function QuoteSummary({ query, orderType }: { query: UseQueryResult<Quote>; orderType: OrderType }) {
  const { t } = useTranslation();
  const errorCode = getErrorCode(query.error);
  const isRefused = errorCode && errorCode !== 'internal_error' && errorCode !== 'service_unavailable';

  if (isRefused) {
    return (
      <Notice tone="danger" icon="alert-circle" message={translateError(query.error)}>
        <Button isCompact variant="secondary" title={t('checkout.reviewOrder')} onPress={goBack} />
      </Notice>
    );
  }
  if (!query.data || query.isError) return <QueryPlaceholder query={query} />;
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
