import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressRow } from '@/components/addresses/AddressRow';
import { TotalsCard } from '@/components/checkout/TotalsCard';
import { ContinueButton } from '@/components/orderForms/ContinueButton';
import { DraftGate } from '@/components/orderForms/DraftGate';
import { AmountField } from '@/components/payments/AmountField';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { FormField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { useQuoteQuery } from '@/lib/checkout/queries';
import { buildErrandContent, buildInitialErrand, errandDraftStore } from '@/lib/errands/errandForm';
import { useDraftForm } from '@/lib/orderForms/drafts';
import { useContinueToCheckout } from '@/lib/orderForms/useContinueToCheckout';

import { StoreCard } from './StoreCard';

const QUOTE_DELAY_MS = 500;

export function ErrandScreen() {
  const { t } = useTranslation();
  return (
    <DraftGate title={t('errands.title')} store={errandDraftStore}>
      <ErrandForm />
    </DraftGate>
  );
}

function ErrandForm() {
  const { t } = useTranslation();
  const { text } = useLocalSearchParams<{ text?: string }>();
  const address = useSelectedAddress();
  const form = useDraftForm(errandDraftStore, (draft) => buildInitialErrand(draft, text));
  const { control } = form;
  const continuation = useContinueToCheckout(form, errandDraftStore);

  const debouncedValues = useDebouncedValue(
    useWatch({ control, compute: (values) => ({ ...values }) }),
    QUOTE_DELAY_MS,
  );
  const canQuote = address && debouncedValues.request_text !== '' && debouncedValues.budget_egp !== '';
  const quoteQuery = useQuoteQuery(canQuote ? buildErrandContent(debouncedValues, address.id) : undefined);
  const quote = canQuote && !quoteQuery.isError ? quoteQuery.data : undefined;

  const footer = (
    <ContinueButton
      control={control}
      total={quote?.total}
      quoteError={quoteQuery.error}
      lacksAddress={!address}
      isLoading={continuation.isPending}
      onPress={form.handleSubmit((values) => address && continuation.mutate(buildErrandContent(values, address.id)))}
    />
  );

  return (
    <ScrollScreen header={<Header title={t('errands.title')} />} footer={footer}>
      <SummaryCard illustration="scooter" title={t('errands.introTitle')} subtitle={t('errands.introMessage')} />
      <FormField
        isRequired
        multiline
        control={control}
        name="request_text"
        label={t('errands.items')}
        placeholder={t('errands.itemsPlaceholder')}
        hint={t('errands.itemsHint')}
      />
      <Card className="gap-3">
        <AmountField
          isOnCard
          form={form}
          name="budget_egp"
          label={t('errands.budget')}
          hint={t('errands.budgetHint')}
        />
        <Notice icon="shield-checkmark" message={t('errands.allowance')} />
      </Card>
      <StoreCard control={control} />
      <FieldFrame label={t('errands.deliverTo')}>
        <AddressRow address={address} />
      </FieldFrame>
      {quote && <TotalsCard isBudget totals={quote} distanceKm={quote.distance_km} />}
    </ScrollScreen>
  );
}
