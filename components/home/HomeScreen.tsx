import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddressPill } from '@/components/addresses/AddressPill';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { ActiveOrders } from '@/components/orders/ActiveOrders';
import { OrderAgain } from '@/components/orders/OrderAgain';
import { IconButton } from '@/components/ui/Button';
import { CompactBar, useScrollThreshold } from '@/components/ui/CompactBar';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openNewAddressScreen } from '@/lib/addresses/newAddress';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import { invalidateTopics } from '@/lib/api/queryClient';

import { BalanceTiles } from './BalanceTiles';
import { PrescriptionBanner } from './PrescriptionBanner';
import { ServiceTiles } from './ServiceTiles';

const COMPACT_BAR_OFFSET = 96;

function openSearch(): void {
  router.navigate({ pathname: '/search', params: { focus: 'true' } });
}

export function HomeScreen() {
  const { t } = useTranslation();
  const hasNoAddresses = useAddressesQuery().data?.length === 0;
  const { isPastThreshold, handleScroll } = useScrollThreshold(COMPACT_BAR_OFFSET);
  return (
    <View className="flex-1">
      <ScrollScreen
        hero={<HomeHero />}
        onScroll={handleScroll}
        onRefresh={() => invalidateTopics(['account', 'addresses', 'notifications', 'orders'])}
      >
        {hasNoAddresses && (
          <Row
            leading={<Picture illustration="pin" size={48} fill="cream" />}
            title={t('vendors.address.title')}
            subtitle={t('vendors.address.message')}
            onPress={() => openNewAddressScreen()}
          />
        )}
        <ActiveOrders />
        <ServiceTiles />
        <BalanceTiles />
        <OrderAgain />
        <PrescriptionBanner />
      </ScrollScreen>
      {isPastThreshold && (
        <CompactBar className="bg-hero">
          <View className="flex-row items-center gap-2">
            <AddressPill />
            <View className="grow" />
            <IconButton icon="search-outline" label={t('search.title')} onPress={openSearch} />
            <NotificationBell />
          </View>
        </CompactBar>
      )}
    </View>
  );
}

function HomeHero() {
  const { t } = useTranslation();
  return (
    <Hero>
      <View className="flex-row items-center justify-between gap-2">
        <AddressPill />
        <NotificationBell />
      </View>
      <Text role="heading" variant="headline">
        {t('home.headline')}
      </Text>
      <Touchable className="min-h-search flex-row items-center gap-2 rounded-full bg-surface px-4" onPress={openSearch}>
        <Icon name="search-outline" />
        <Text variant="button" weight="regular" color="muted" numberOfLines={1} className="flex-1">
          {t('search.placeholder')}
        </Text>
      </Touchable>
    </Hero>
  );
}
