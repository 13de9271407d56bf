import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingsTab } from '@/components/bookings/BookingsTab';
import { ListingsTab } from '@/components/listings/ListingsTab';
import { PrescriptionsTab } from '@/components/pharmacy/PrescriptionsTab';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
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
        <ChoiceChips
          layout="scroll"
          options={TABS.map(({ name }) => name)}
          value={selectedTab.name}
          getLabel={(name) => t(`orders.tabs.${name}`)}
          onChange={(name) => router.setParams({ tab: name })}
        />
      </View>
      <View className="flex-1 pt-2">
        <selectedTab.Content />
      </View>
    </Screen>
  );
}
