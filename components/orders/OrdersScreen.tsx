import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingsTab } from '@/components/bookings/BookingsTab';
import { ListingsTab } from '@/components/listings/ListingsTab';
import { PrescriptionsTab } from '@/components/pharmacy/PrescriptionsTab';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { OrdersTab } from './OrdersTab';

const TABS = [
  { name: 'orders', Content: OrdersTab },
  { name: 'prescriptions', Content: PrescriptionsTab },
  { name: 'bookings', Content: BookingsTab },
  { name: 'listings', Content: ListingsTab },
] as const;

export function OrdersScreen() {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TABS.find(({ name }) => name === tab) ?? TABS[0];
  return (
    <Screen header={<Header isTabRoot title={t('orders.title')} />}>
      <View className="px-gutter pb-1">
        <ChipRow>
          {TABS.map(({ name }) => (
            <Chip
              key={name}
              label={t(`orders.tabs.${name}`)}
              isSelected={name === selectedTab.name}
              onPress={() => router.setParams({ tab: name })}
            />
          ))}
        </ChipRow>
      </View>
      <View className="flex-1 pt-2">
        <selectedTab.Content />
      </View>
    </Screen>
  );
}
