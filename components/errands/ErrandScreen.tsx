import { useLocalSearchParams } from 'expo-router';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressRow } from '@/components/addresses/AddressRow';
import { TotalsCard } from '@/components/checkout/TotalsCard';
import { ContinueButton } from '@/components/orderForms/ContinueButton';
import { DraftGate } from '@/components/orderForms/DraftGate';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { FormField } from '@/components/ui/TextField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { getErrorCode, translateError } from '@/lib/api/errors';
import { useQuoteQuery } from '@/lib/checkout/queries';
import { buildErrandContent, buildInitialErrand, errandDraftStore } from '@/lib/errands/errandForm';
import { useDraftForm } from '@/lib/orderForms/drafts';
import { useContinueToCheckout } from '@/lib/orderForms/useContinueToCheckout';

import { BudgetCard } from './BudgetCard';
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
  const { errors } = useFormState({ control });
  const continuation = useContinueToCheckout(form, errandDraftStore);

  const settledValues = useDebouncedValue(useWatch({ control, compute: (values) => ({ ...values }) }), QUOTE_DELAY_MS);
  const canQuote = address && settledValues.request_text !== '' && settledValues.budget_egp !== '';
  const quoteQuery = useQuoteQuery(canQuote ? buildErrandContent(settledValues, address.id) : undefined);
  const quote = canQuote && !quoteQuery.isError ? quoteQuery.data : undefined;

  function findBlocker(): string | undefined {
    if (!address) return t('checkout.addAddressFirst');
    return getErrorCode(quoteQuery.error) === 'distance_too_long' ? translateError(quoteQuery.error) : undefined;
  }

  const footer = (
    <ContinueButton
      total={quote?.total}
      blocker={findBlocker()}
      hasFieldErrors={Object.keys(errors).length > 0}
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
      <BudgetCard form={form} />
      <StoreCard control={control} />
      <FieldFrame label={t('errands.deliverTo')}>
        <AddressRow address={address} />
      </FieldFrame>
      {quote && <TotalsCard isBudget totals={quote} distanceKm={quote.distance_km} />}
    </ScrollScreen>
  );
}
