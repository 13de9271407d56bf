import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@/components/checkout/TotalsCard';
import { ContinueButton } from '@/components/orderForms/ContinueButton';
import { DraftGate } from '@/components/orderForms/DraftGate';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useProfile } from '@/lib/account/profile';
import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import { useDraftForm } from '@/lib/orderForms/drafts';
import { useContinueToCheckout } from '@/lib/orderForms/useContinueToCheckout';
import {
  buildInitialParcel,
  buildParcelContent,
  changeRole,
  OWN_STOPS,
  parcelDraftStore,
} from '@/lib/parcels/parcelForm';
import { useParcelEstimate } from '@/lib/parcels/useParcelEstimate';

import { ParcelFields } from './ParcelFields';
import { StopCard } from './StopCard';

export function ParcelScreen() {
  const { t } = useTranslation();
  return (
    <DraftGate title={t('parcels.title')} store={parcelDraftStore}>
      <ParcelForm />
    </DraftGate>
  );
}

function ParcelForm() {
  const { t } = useTranslation();
  const profile = useProfile();
  const address = useSelectedAddress();
  const form = useDraftForm(parcelDraftStore, (draft) => draft ?? buildInitialParcel(profile, address));
  const role = useWatch({ control: form.control, name: 'role' });
  const estimateQuery = useParcelEstimate(form.control);
  const estimate = estimateQuery.isError ? undefined : estimateQuery.data;
  const continuation = useContinueToCheckout(form, parcelDraftStore);

  const submit = form.handleSubmit((values) => {
    const content = buildParcelContent(values);
    if (content) continuation.mutate(content);
  });
  const footer = (
    <ContinueButton
      control={form.control}
      total={estimate?.total}
      quoteError={estimateQuery.error}
      isLoading={continuation.isPending}
      onPress={submit}
    />
  );

  return (
    <ScrollScreen header={<Header title={t('parcels.title')} />} footer={footer}>
      <SummaryCard illustration="parcel" title={t('parcels.introTitle')} subtitle={t('parcels.introMessage')} />
      <ChoiceChips
        getIcon={(choice) => (choice === 'sender' ? 'arrow-up-circle' : 'arrow-down-circle')}
        options={['sender', 'receiver']}
        value={role}
        getLabel={(choice) => t(`parcels.roles.${choice}`)}
        onChange={(choice) => form.reset(changeRole(form.getValues(), choice))}
      />
      {(['pickup', 'dropoff'] as const).map((name) => (
        <StopCard key={`${role}-${name}`} form={form} name={name} isOwn={OWN_STOPS[role] === name} />
      ))}
      <ParcelFields control={form.control} />
      {estimate && <TotalsCard totals={estimate} distanceKm={estimate.distance_km} />}
    </ScrollScreen>
  );
}
