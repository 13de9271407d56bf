import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingsTab } from '@/components/bookings/BookingsTab';
import { ListingsTab } from '@/components/listings/ListingsTab';
import { PrescriptionsTab } from '@/components/pharmacy/PrescriptionsTab';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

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
      <View role="tablist" className="flex-row justify-between border-b border-border px-2">
        {TABS.map(({ name }) => (
          <TabButton
            key={name}
            label={t(`orders.tabs.${name}`)}
            isSelected={name === selectedTab.name}
            onPress={() => router.setParams({ tab: name })}
          />
        ))}
      </View>
      <View className="flex-1 pt-3">
        <selectedTab.Content />
      </View>
    </Screen>
  );
}

/** The label has a fixed font size, so that all four tabs fit a 320-point screen. */
function TabButton({ label, isSelected, onPress }: { label: string; isSelected: boolean; onPress(): void }) {
  return (
    <Touchable role="tab" aria-selected={isSelected} className="h-control justify-end gap-1.5 px-2" onPress={onPress}>
      <Text weight="bold" color={isSelected ? 'ink' : 'muted'} allowFontScaling={false}>
        {label}
      </Text>
      <View className={`h-[3px] rounded-full ${isSelected ? 'bg-ink' : 'bg-background'}`} />
    </Touchable>
  );
}
