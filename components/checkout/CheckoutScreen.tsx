import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressRow } from '@/components/addresses/AddressRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { AddressPrompt } from '@/components/vendors/AddressPrompt';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useProfile } from '@/lib/account/profile';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { useIsOnline } from '@/lib/api/connectivity';
import { type OrderContent, useCheckoutSource } from '@/lib/checkout/content';
import { buildPaymentFields, calculateShortfall, DEFAULT_PAYMENT_CHOICE } from '@/lib/checkout/payment';
import { useQuoteQuery } from '@/lib/checkout/queries';
import { usePlaceOrder } from '@/lib/checkout/usePlaceOrder';
import { useFormatter } from '@/lib/i18n/format';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';
import { MAX_PAGE_COUNT } from '@/lib/pharmacy/requests';

import { ContentSummary } from './ContentSummary';
import { NoteRow } from './NoteRow';
import { PaymentRow } from './PaymentRow';
import { PointsRow } from './PointsRow';
import { PrescriptionField } from './PrescriptionField';
import { QuoteSkeleton, QuoteSummary } from './QuoteSummary';
import { ScheduleRow } from './ScheduleRow';

export function CheckoutScreen() {
  const { t } = useTranslation();
  const { isEmpty, content, ...source } = useCheckoutSource(useLocalSearchParams<{ type?: string }>().type);
  if (content) return <CheckoutForm content={content} {...source} />;

  const header = <Header title={t('checkout.title')} />;
  if (isEmpty) {
    return (
      <ScrollScreen header={header}>
        <EmptyState illustration="basket" title={t('checkout.emptyTitle')} message={t('checkout.emptyMessage')}>
          <Button title={t('common.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <AddressPrompt skeleton={<QuoteSkeleton />} />
    </Screen>
  );
}

type CheckoutFormProps = { content: OrderContent; usesSelectedAddress: boolean; onPlaced?(): void };

function CheckoutForm({ content, usesSelectedAddress, onPlaced }: CheckoutFormProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const address = useSelectedAddress();
  const walletBalance = useProfile()?.wallet_balance ?? '0';
  const [payment, setPayment] = useState(DEFAULT_PAYMENT_CHOICE);
  const [scheduledAt, setScheduledAt] = useState<string | null>(null);
  const [points, setPoints] = useState(0);
  const [note, setNote] = useState('');
  const prescription = usePhotoUploads('prescription', MAX_PAGE_COUNT);
  const scheduleSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const quoteQuery = useQuoteQuery(content, points);
  const quote = quoteQuery.isError ? undefined : quoteQuery.data;
  const placement = usePlaceOrder({
    onPlaced,
    onScheduleNeeded: scheduleSheet.open,
    onPaymentNeeded: paymentSheet.open,
  });

  /** The button names the next missing step. */
  function getNextStep(): { title: string; onPress?(): void } {
    if (!isOnline || !quote || quoteQuery.isPlaceholderData) return { title: t('checkout.placeOrder') };
    if (quote.is_vendor_closed && !scheduledAt) return { title: t('checkout.chooseTime'), onPress: scheduleSheet.open };
    if (quote.requires_prescription && (prescription.imageIds.length === 0 || !prescription.isComplete)) {
      return { title: t('checkout.addPrescriptionFirst') };
    }
    if (payment.method === 'wallet' && calculateShortfall(quote.total, walletBalance) && !payment.shortfallMethod) {
      return { title: t('checkout.chooseShortfallMethod'), onPress: paymentSheet.open };
    }
    const request = {
      content,
      points,
      note,
      expected_total: quote.total,
      scheduled_at: scheduledAt,
      prescription_image_ids: prescription.imageIds,
      ...buildPaymentFields(payment, quote.total, walletBalance),
    };
    return { title: t('checkout.placeOrder'), onPress: () => placement.mutate(request) };
  }

  const nextStep = getNextStep();
  const footer = (
    <>
      {!isOnline && (
        <Text variant="caption" color="muted" align="center">
          {t('checkout.offline')}
        </Text>
      )}
      <Button
        title={nextStep.title}
        trailingText={quote && formatMoney(quote.total)}
        isDisabled={!nextStep.onPress}
        isLoading={placement.isPending}
        onPress={() => nextStep.onPress?.()}
      />
    </>
  );

  return (
    <ScrollScreen header={<Header title={t('checkout.title')} />} footer={footer}>
      {quote && <ContentSummary content={content} quote={quote} showsStops={!usesSelectedAddress} />}
      {quote?.requires_prescription && <PrescriptionField uploads={prescription} />}
      {usesSelectedAddress && <AddressRow address={address} />}
      {quote && (
        <>
          <ScheduleRow
            content={content}
            quote={quote}
            sheet={scheduleSheet}
            value={scheduledAt}
            onChange={setScheduledAt}
          />
          <PaymentRow total={quote.total} sheet={paymentSheet} value={payment} onChange={setPayment} />
          <PointsRow quote={quote} value={points} onChange={setPoints} />
          <NoteRow isForVendor={quote.vendor !== null} value={note} onChange={setNote} />
        </>
      )}
      <QuoteSummary query={quoteQuery} orderType={content.type} />
    </ScrollScreen>
  );
}
