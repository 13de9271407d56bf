import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { Header } from '@/components/ui/Header';
import { ScrollScreen } from '@/components/ui/Screen';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { type AddressDraft, toAddressInput, toFormValues } from '@/lib/addresses/addressForm';
import { reportNewAddress } from '@/lib/addresses/newAddress';
import { selectAddress } from '@/lib/addresses/selectedAddress';
import { showFormError } from '@/lib/api/formErrors';
import { type AddressInput, createAddress, updateAddress } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { LabelField } from './LabelField';
import { PinField } from './PinField';
import { RecipientFields } from './RecipientFields';

/** Updates `draft` if it has an id, and otherwise creates an address and selects it. */
export function AddressForm({ draft }: { draft: AddressDraft }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: toFormValues(draft) });
  const { control } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const addressSave = useApiMutation({
    mutationFn: (body: AddressInput) =>
      draft.id ? updateAddress({ path: { address_id: draft.id }, body }) : createAddress({ body }),
    invalidates: ['addresses'],
    onError: (error) => showFormError(form, error),
    onSuccess({ data }) {
      if (!draft.id) {
        selectAddress(data.id);
        reportNewAddress(data);
      }
      showToast(t('addresses.saved'));
      allowLeaving();
      goBack();
    },
  });

  return (
    <ScrollScreen
      header={<Header title={draft.id ? t('addresses.editTitle') : t('addresses.newTitle')} />}
      footer={
        <SubmitButton
          title={t('addresses.save')}
          isLoading={addressSave.isPending}
          onPress={form.handleSubmit((values) => addressSave.mutate(toAddressInput(values)))}
        />
      }
    >
      <PinField form={form} />
      <FormField control={control} name="text" label={t('addresses.text')} isRequired autoComplete="street-address" />
      <View className="flex-row gap-2">
        {(['building', 'floor', 'apt'] as const).map((name) => (
          <View key={name} className="flex-1">
            <FormField
              control={control}
              name={name}
              label={t(`addresses.${name}`)}
              keyboardType="numbers-and-punctuation"
            />
          </View>
        ))}
      </View>
      <LabelField control={control} />
      <FormField
        control={control}
        name="notes"
        label={t('addresses.notes')}
        placeholder={t('addresses.notesPlaceholder')}
        multiline
      />
      <RecipientFields control={control} />
      {discardSheet}
    </ScrollScreen>
  );
}
