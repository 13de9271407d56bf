import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/forms/QueryScreen';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Header } from '@/components/ui/Header';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { ListSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import type { ListingDetail } from '@/lib/api/generated';
import { getListingQuoteOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import { EMPTY_SELECTION, selectDay } from '@/lib/listings/calendar';
import { useCreateRequest, useRouteListingQuery } from '@/lib/listings/queries';

import { ListingRow } from './ListingRow';
import { RentalCalendar } from './RentalCalendar';

export function RentalRequestScreen() {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <ListSkeleton rowCount={1} />
      <Skeleton height={340} radius={radii.card} />
    </>
  );
  return (
    <QueryScreen title={t('listings.request.title')} query={useRouteListingQuery()} skeleton={skeleton}>
      {(listing) => <RentalRequestForm listing={listing} />}
    </QueryScreen>
  );
}

function RentalRequestForm({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatter();
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const { startsOn, periodCount } = selection;
  const dates = { starts_on: startsOn, period_count: periodCount };
  const quoteQuery = useQuery({
    ...getListingQuoteOptions({ path: { listing_id: listing.id }, query: dates }),
    enabled: startsOn !== undefined,
  });
  const quote = quoteQuery.isError ? undefined : quoteQuery.data;
  const creation = useCreateRequest(listing.id, (inquiryId) => router.replace(`/inquiries/${inquiryId}`));

  const footer = (
    <>
      {quoteQuery.isError ? (
        <ErrorNotice error={quoteQuery.error} />
      ) : (
        <Text variant="caption" color="ink-soft" align="center">
          {t(selection.isAwaitingEndDay ? 'listings.request.chooseEndDay' : 'listings.request.paymentNote')}
        </Text>
      )}
      <SubmitButton
        title={t('listings.request.submit')}
        blocker={startsOn ? undefined : t('listings.request.chooseDay')}
        trailingText={quote && formatMoney(quote.total_egp)}
        isDisabled={quoteQuery.isError}
        isLoading={creation.isPending || quoteQuery.isLoading}
        onPress={() => quote && creation.mutate({ ...dates, expected_total_egp: quote.total_egp })}
      />
    </>
  );

  return (
    <ScrollScreen header={<Header title={t('listings.request.title')} />} footer={footer}>
      <ListingRow listing={listing} />
      <RentalCalendar
        listing={listing}
        startsOn={startsOn}
        endsOn={quote?.ends_on}
        onSelect={(day) => setSelection(selectDay(selection, day, listing))}
      />
      <Row
        icon="time"
        title={t(listing.period === 'month' ? 'listings.months' : 'listings.days', { count: periodCount })}
        subtitle={
          quote?.ends_on
            ? t('listings.request.endsOn', { day: formatDate(quote.ends_on) })
            : t('listings.request.duration')
        }
        trailing={
          <Stepper
            label={t('listings.request.duration')}
            value={periodCount}
            min={1}
            max={listing.max_period_count}
            onChange={(count) => setSelection({ startsOn, periodCount: count, isAwaitingEndDay: false })}
          />
        }
      />
    </ScrollScreen>
  );
}
