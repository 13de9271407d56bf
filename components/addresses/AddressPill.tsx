import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAddressFormatter } from '@/lib/addresses/format';
import { openNewAddressScreen } from '@/lib/addresses/newAddress';
import { selectAddress, useAddressesQuery, useSelectedAddress } from '@/lib/addresses/selectedAddress';

import { AddressSheet } from './AddressSheet';

/** The selected delivery address, for a hero. Without a saved address it leads straight to adding one. */
export function AddressPill() {
  const { t } = useTranslation();
  const { formatAddressTitle } = useAddressFormatter();
  const hasNoAddresses = useAddressesQuery().data?.length === 0;
  const address = useSelectedAddress();
  const sheet = useDisclosure();
  const placeholder = hasNoAddresses ? t('addresses.addFirst') : t('addresses.choose');
  return (
    <View className="max-w-full shrink self-start">
      <Touchable
        accessibilityHint={t('addresses.chooseTitle')}
        className="min-h-control flex-row items-center gap-2 rounded-full bg-brand-soft px-3.5"
        onPress={hasNoAddresses ? () => openNewAddressScreen() : sheet.open}
      >
        <Icon name="location" size={18} />
        <Text weight="bold" numberOfLines={1} className="shrink">
          {address ? formatAddressTitle(address) : placeholder}
        </Text>
        <Icon name={hasNoAddresses ? 'add' : 'chevron-down'} size={16} />
      </Touchable>
      <AddressSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        selectedId={address?.id}
        onSelect={({ id }) => selectAddress(id)}
      />
    </View>
  );
}
