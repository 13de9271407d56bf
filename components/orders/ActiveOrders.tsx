import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Illustration';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CustomerOrderSummary } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getOrderIllustration, openOrder, useOrderTitle } from '@/lib/orders/presentation';
import { useActiveOrders, useOrderTracking } from '@/lib/orders/queries';
import { joinParts } from '@/lib/text';

import { OrderProgress } from './OrderProgress';

/** More cards would push the service tiles off the screen. */
const COLLAPSED_CARD_COUNT = 2;

export function ActiveOrders() {
  const { t } = useTranslation();
  const { data: orders = [], isLoadingError, refetch } = useActiveOrders();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isLoadingError) {
    return (
      <Row
        icon="refresh"
        tone="danger"
        title={t('home.ordersError.title')}
        subtitle={t('home.ordersError.message')}
        onPress={refetch}
      />
    );
  }

  const visibleOrders = isExpanded ? orders : orders.slice(0, COLLAPSED_CARD_COUNT);
  return (
    <>
      {visibleOrders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {orders.length > COLLAPSED_CARD_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          title={isExpanded ? t('home.fewerOrders') : t('home.allActiveOrders', { total: orders.length })}
          onPress={() => setIsExpanded(!isExpanded)}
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
            {joinParts(title, order.scheduled_at && formatDayAndTime(order.scheduled_at))}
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
      {t('units.minutes', { count: etaMinutes })}
    </Text>
  );
}
