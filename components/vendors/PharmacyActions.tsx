import { type Href, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Without `vendorId`, a request goes to the nearest pharmacies, and there is no catalog to scan into. */
export function PharmacyActions({ vendorId }: { vendorId?: string }) {
  const { t } = useTranslation();
  const vendorParams = vendorId ? { vendorId } : {};
  return (
    <View className="flex-row gap-2">
      {vendorId !== undefined && (
        <ActionTile
          icon="barcode-outline"
          label={t('vendors.pharmacy.scan')}
          href={{ pathname: '/pharmacy/scan', params: vendorParams }}
        />
      )}
      <ActionTile
        icon="document-text-outline"
        label={t('vendors.pharmacy.upload')}
        href={{ pathname: '/pharmacy/request', params: { ...vendorParams, kind: 'photo' } }}
      />
      <ActionTile
        icon="create-outline"
        label={t('vendors.pharmacy.request')}
        href={{ pathname: '/pharmacy/request', params: { ...vendorParams, kind: 'text' } }}
      />
      {vendorId === undefined && (
        <ActionTile icon="alarm-outline" label={t('vendors.pharmacy.medicines')} href="/medicines" />
      )}
    </View>
  );
}

function ActionTile({ icon, label, href }: { icon: IconName; label: string; href: Href }) {
  return (
    <Touchable
      flex={1}
      className="items-center rounded-row bg-surface px-1 pb-2 pt-3"
      onPress={() => router.push(href)}
    >
      <Icon name={icon} size={22} />
      <Text variant="caption" weight="bold" align="center">
        {label}
      </Text>
    </Touchable>
  );
}
