import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { FormSkeleton } from '@/components/ui/Skeleton';
import { useLabelTranslator } from '@/lib/addresses/labels';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import type { PickedLocation } from '@/lib/addresses/useLocationPicker';
import { goBack } from '@/lib/navigation';

import { AddressForm } from './AddressForm';
import { useLabelSuggestions } from './LabelField';
import { LocationPickerView } from './LocationPickerView';

/** Edits the address in the `addressId` parameter, or adds one when there is none. */
export function EditAddressScreen() {
  const { addressId } = useLocalSearchParams<{ addressId?: string }>();
  return addressId ? <SavedAddressEditor addressId={addressId} /> : <NewAddressEditor />;
}

function NewAddressEditor() {
  const [location, setLocation] = useState<PickedLocation>();
  const addresses = useAddressesQuery().data;
  const translateLabel = useLabelTranslator();
  const unusedSuggestion = useLabelSuggestions().find(
    ({ label }) => !addresses?.some((address) => translateLabel(address.label) === label),
  );
  if (!location) return <LocationPickerView shouldLocateOnOpen onConfirm={setLocation} onClose={goBack} />;
  return <AddressForm draft={{ ...location, text: location.label, label: unusedSuggestion?.label ?? '' }} />;
}

function SavedAddressEditor({ addressId }: { addressId: string }) {
  const { t } = useTranslation();
  const addressesQuery = useAddressesQuery();
  const translateLabel = useLabelTranslator();
  const address = addressesQuery.data?.find(({ id }) => id === addressId);
  if (address) return <AddressForm draft={{ ...address, label: translateLabel(address.label) }} />;
  return (
    <ScrollScreen header={<Header title={t('addresses.editTitle')} />}>
      <QueryContent query={addressesQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState illustration="map" title={t('common.notFoundTitle')} message={t('addresses.missingMessage')}>
            <Button title={t('addresses.title')} onPress={() => router.dismissTo('/addresses')} />
          </EmptyState>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
