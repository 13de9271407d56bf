import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CustomerOrderSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getOrderIllustration, openOrder, useOrderTitle } from '@/lib/orders/presentation';
import { isOrderOpen, useOrderTracking, useRecentOrders } from '@/lib/orders/queries';

import { OrderProgress } from './OrderProgress';

/** More cards would push the service tiles off the screen. */
const MAX_CARD_COUNT = 2;

export function ActiveOrders() {
  const { t } = useTranslation();
  const openOrders = useRecentOrders().filter(isOrderOpen);
  // An order in progress is more urgent than a scheduled one.
  const orders = [
    ...openOrders.filter(({ stage }) => stage !== 'scheduled'),
    ...openOrders.filter(({ stage }) => stage === 'scheduled'),
  ];
  return (
    <>
      {orders.slice(0, MAX_CARD_COUNT).map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {orders.length > MAX_CARD_COUNT && (
        <Button
          isCompact
          variant="secondary"
          title={t('home.allActiveOrders', { total: orders.length })}
          onPress={() => router.navigate('/orders?tab=orders')}
        />
      )}
    </>
  );
}

function ActiveOrderCard({ order }: { order: CustomerOrderSummary }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const title = useOrderTitle(order);
  const illustration = order.stage === 'on_the_way' ? 'scooter' : getOrderIllustration(order);
  return (
    <Touchable onPress={() => openOrder(order.id)} className="gap-2.5 rounded-card bg-ink px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Picture illustration={illustration} size={44} radius={22} fill="brand" />
        <View className="flex-1">
          <Text weight="black" color="surface">
            {t(`orders.stages.${order.stage}`)}
          </Text>
          <Text variant="caption" color="muted-on-dark" numberOfLines={1}>
            {order.scheduled_at ? `${title} · ${formatDayAndTime(order.scheduled_at)}` : title}
          </Text>
        </View>
        {order.stage !== 'scheduled' && <RemainingTime orderId={order.id} />}
      </View>
      <OrderProgress timeline={order.timeline} isOnDark />
    </Touchable>
  );
}

function RemainingTime({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const etaMinutes = useOrderTracking(orderId, 'eta_min');
  if (!etaMinutes) return null;
  return (
    <Text variant="section" color="brand">
      {t('units.minutesShort', { count: etaMinutes })}
    </Text>
  );
}
