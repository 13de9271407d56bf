import { useState } from 'react';
import { useController, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressSheet } from '@/components/addresses/AddressSheet';
import { LocationField } from '@/components/addresses/LocationField';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, RowGroup } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAddressFormatter } from '@/lib/addresses/format';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import type { AddressOut } from '@/lib/api/generated';
import { isolateLeftToRight } from '@/lib/i18n/format';
import { applyAddress, type ParcelFormValues, type StopName } from '@/lib/parcels/parcelForm';
import { joinParts } from '@/lib/text';

type StopCardProps = { form: UseFormReturn<ParcelFormValues>; name: StopName; isOwn: boolean };

/** A stop that is already filled in starts as a summary, and opens on a press or an error. */
export function StopCard(props: StopCardProps) {
  const { form, name } = props;
  const { t } = useTranslation();
  const { formatAddressDetails } = useAddressFormatter();
  const stop = useWatch({ control: form.control, name });
  const { errors } = useFormState({ control: form.control });
  const [isEditing, setIsEditing] = useState(!(stop.location && stop.contact_name && stop.contact_phone));
  if (errors[name] && !isEditing) setIsEditing(true);

  if (isEditing || !stop.location) return <StopFields {...props} />;
  return (
    <RowGroup>
      <Row
        icon={name === 'pickup' ? 'flag' : 'location'}
        title={`${t(`parcels.${name}.title`)}: ${stop.contact_name}`}
        subtitle={joinParts(
          isolateLeftToRight(stop.contact_phone),
          formatAddressDetails({ ...stop, text: stop.location.label }),
        )}
        trailing={<Badge tone="brand" label={t('common.edit')} />}
        onPress={() => setIsEditing(true)}
      />
    </RowGroup>
  );
}

function StopFields({ form, name, isOwn }: StopCardProps) {
  const { t } = useTranslation();
  const { control } = form;
  const addressSheet = useDisclosure();
  const rules = { required: t('parcels.locationMissing') };
  const { field, fieldState } = useController({ control, name: `${name}.location`, rules });
  const location = field.value;
  const savedAddress = useAddressesQuery().data?.find(({ lat, lng }) => lat === location?.lat && lng === location.lng);

  function fillFromAddress(address: AddressOut): void {
    form.reset({ ...form.getValues(), [name]: applyAddress(form.getValues(name), address) });
  }

  return (
    <Card role="group" aria-label={t(`parcels.${name}.title`)} className="gap-3">
      <SectionTitle
        title={t(`parcels.${name}.title`)}
        action={
          <Button
            isCompact
            variant="subtle"
            icon="bookmark"
            title={t('parcels.savedAddresses')}
            onPress={addressSheet.open}
          />
        }
      />
      <LocationField
        label={t(`parcels.${name}.location`)}
        value={location}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {location && (
        <>
          <View className="flex-row gap-2">
            {(['building', 'floor', 'apt'] as const).map((part) => (
              <View key={part} className="flex-1">
                <FormField control={control} name={`${name}.${part}`} label={t(`addresses.${part}`)} />
              </View>
            ))}
          </View>
          <FormField
            control={control}
            name={`${name}.notes`}
            label={t('addresses.notes')}
            placeholder={t('addresses.notesPlaceholder')}
          />
        </>
      )}
      <FormField isRequired control={control} name={`${name}.contact_name`} label={t(`parcels.${name}.contactName`)} />
      <FormField
        isRequired
        isLeftToRight
        control={control}
        name={`${name}.contact_phone`}
        label={t(`parcels.${name}.contactPhone`)}
        hint={t(isOwn ? 'parcels.ownStopHint' : 'parcels.otherStopHint')}
        keyboardType="phone-pad"
      />
      <AddressSheet
        title={t(`parcels.${name}.location`)}
        isOpen={addressSheet.isOpen}
        onClose={addressSheet.close}
        selectedId={savedAddress?.id}
        onSelect={fillFromAddress}
      />
    </Card>
  );
}
