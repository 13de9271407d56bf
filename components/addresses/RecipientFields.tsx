import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/Row';
import { FormField } from '@/components/ui/TextField';
import type { AddressFormValues } from '@/lib/addresses/addressForm';

export function RecipientFields({ control }: { control: Control<AddressFormValues> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'hasRecipient' });
  return (
    <>
      <SwitchRow
        icon="people"
        title={t('addresses.otherRecipient')}
        subtitle={t('addresses.otherRecipientHint')}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      {field.value && (
        <>
          <FormField control={control} name="recipient_name" label={t('addresses.recipientName')} />
          <FormField
            control={control}
            name="recipient_phone"
            label={t('addresses.recipientPhone')}
            keyboardType="phone-pad"
            isLeftToRight
          />
        </>
      )}
    </>
  );
}
