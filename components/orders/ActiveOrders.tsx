import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CustomerOrderSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getOrderIllustration, openOrder, useOrderTitle } from '@/lib/orders/presentation';
import { isOrderOpen, useOrderTracking, useRecentOrders } from '@/lib/orders/queries';

import { OrderProgress } from './OrderProgress';

export function ActiveOrders() {
  return useRecentOrders()
    .filter(isOrderOpen)
    .map((order) => <ActiveOrderCard key={order.id} order={order} />);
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
  const etaMinutes = useOrderTracking(orderId)?.eta_min;
  if (!etaMinutes) return null;
  return (
    <Text variant="section" color="brand">
      {t('units.minutesShort', { count: etaMinutes })}
    </Text>
  );
}
