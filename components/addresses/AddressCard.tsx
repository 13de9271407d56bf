import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAddressFormatter } from '@/lib/addresses/format';
import { useLabelTranslator } from '@/lib/addresses/labels';
import { selectAddress } from '@/lib/addresses/selectedAddress';
import type { AddressOut } from '@/lib/api/generated';
import { deleteAddressMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { formatPhone } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';
import { showToast } from '@/lib/toast';

export function AddressCard({ address, isSelected }: { address: AddressOut; isSelected: boolean }) {
  const { t } = useTranslation();
  const { formatAddressDetails, formatAddressTitle } = useAddressFormatter();
  const translateLabel = useLabelTranslator();
  const { id, recipient_name, recipient_phone } = address;
  const label = translateLabel(address.label);
  const recipient = joinParts(recipient_name, recipient_phone && formatPhone(recipient_phone));
  return (
    <Card className={`gap-2 border-2 ${isSelected ? 'border-brand' : 'border-surface'}`}>
      <View className="flex-row items-center gap-3">
        <Picture illustration={address.building ? 'building' : 'house'} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="section">
            {formatAddressTitle(address)}
          </Text>
          {[formatAddressDetails(address), address.notes, recipient].filter(Boolean).map((line, index) => (
            <Text key={index} variant="caption" color="muted" numberOfLines={2}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 items-start">
          {isSelected ? (
            <Badge tone="success" icon="checkmark-circle" label={t('addresses.selected')} />
          ) : (
            <Button isCompact variant="subtle" title={t('addresses.deliverHere')} onPress={() => selectAddress(id)} />
          )}
        </View>
        <IconButton
          icon="create-outline"
          variant="subtle"
          label={t('addresses.editNamed', { label })}
          onPress={() => router.push({ pathname: '/addresses/edit', params: { addressId: id } })}
        />
        <DeleteAddressButton id={id} label={label} />
      </View>
    </Card>
  );
}

function DeleteAddressButton({ id, label }: Pick<AddressOut, 'id' | 'label'>) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const addressDeletion = useApiMutation({
    ...deleteAddressMutation(),
    invalidates: ['addresses'],
    onSuccess: () => showToast(t('addresses.deleted')),
  });
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="danger"
        label={t('addresses.deleteNamed', { label })}
        onPress={sheet.open}
      />
      <ConfirmSheet
        title={t('addresses.deleteTitle', { label })}
        message={t('addresses.deleteMessage')}
        confirmTitle={t('addresses.deleteConfirm')}
        isOpen={sheet.isOpen}
        isLoading={addressDeletion.isPending}
        onClose={sheet.close}
        onConfirm={() => addressDeletion.mutate({ path: { address_id: id } })}
      />
    </>
  );
}
