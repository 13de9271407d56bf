import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/api/connectivity';
import { translateError } from '@/lib/api/errors';
import type { ListingDetail } from '@/lib/api/generated';
import { getListingQuoteOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import { useCreateRequest, useRouteListingQuery } from '@/lib/listings/queries';

import { ListingRow } from './ListingRow';
import { RentalCalendar } from './RentalCalendar';

export function RentalRequestScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('listings.request.title')} query={useRouteListingQuery()}>
      {(listing) => <RentalRequestForm listing={listing} />}
    </QueryScreen>
  );
}

function RentalRequestForm({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const isOnline = useIsOnline();
  const [startsOn, setStartsOn] = useState<string>();
  const [count, setCount] = useState(1);
  const dates = { starts_on: startsOn, period_count: count };
  const quoteQuery = useQuery({
    ...getListingQuoteOptions({ path: { listing_id: listing.id }, query: dates }),
    enabled: startsOn !== undefined,
  });
  const quote = quoteQuery.isError ? undefined : quoteQuery.data;
  const creation = useCreateRequest(listing.id, (inquiryId) => router.replace(`/inquiries/${inquiryId}`));
  const onlineTitle = t(startsOn ? 'listings.request.submit' : 'listings.request.chooseDay');

  const footer = (
    <>
      {quoteQuery.isError ? (
        <Notice tone="danger" icon="alert-circle" message={translateError(quoteQuery.error)} />
      ) : (
        <Text variant="caption" color="ink-soft" align="center">
          {t('listings.request.paymentNote')}
        </Text>
      )}
      <Button
        title={isOnline ? onlineTitle : t('vendorSettings.submit.offline')}
        trailingText={quote && formatMoney(quote.total_egp)}
        isDisabled={!quote || !isOnline}
        isLoading={creation.isPending || quoteQuery.isLoading}
        onPress={() => quote && creation.mutate({ ...dates, expected_total_egp: quote.total_egp })}
      />
    </>
  );

  return (
    <ScrollScreen header={<Header title={t('listings.request.title')} />} footer={footer}>
      <ListingRow listing={listing} />
      <RentalCalendar listing={listing} startsOn={startsOn} endsOn={quote?.ends_on} onSelect={setStartsOn} />
      <Row
        icon="time"
        title={t(listing.period === 'month' ? 'listings.months' : 'listings.days', { count })}
        subtitle={
          quote?.ends_on
            ? t('listings.request.endsOn', { day: formatDate(quote.ends_on) })
            : t('listings.request.duration')
        }
        trailing={
          <Stepper
            label={t('listings.request.duration')}
            value={count}
            min={1}
            max={listing.max_period_count}
            onChange={setCount}
          />
        }
      />
    </ScrollScreen>
  );
}
