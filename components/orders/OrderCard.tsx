import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type Tone } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CustomerOrderSummary, OrderStage } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getOrderIllustration, openOrder, useOrderTitle } from '@/lib/orders/presentation';
import { isOrderOpen } from '@/lib/orders/queries';
import { isReorderable } from '@/lib/orders/reorder';
import { joinParts } from '@/lib/text';

import { OrderProgress } from './OrderProgress';

const STAGE_TONES: Partial<Record<OrderStage, Tone>> = { delivered: 'success', cancelled: 'danger' };

type OrderCardProps = {
  order: CustomerOrderSummary;
  onReorder(order: CustomerOrderSummary): void;
  isReordering: boolean;
};

export function OrderCard({ order, onReorder, isReordering }: OrderCardProps) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney, pickName } = useFormatter();
  const title = useOrderTitle(order);
  return (
    <View className="gap-2 rounded-card bg-surface p-3">
      <Touchable onPress={() => openOrder(order.id)} className="gap-2">
        <View className="flex-row items-center gap-3">
          <Picture illustration={getOrderIllustration(order)} imageId={order.vendor?.logo_image_id} size={64} />
          <View className="flex-1">
            <View className="flex-row items-center gap-2">
              <Text variant="button" weight="black" numberOfLines={1} className="flex-1">
                {title}
              </Text>
              <Text weight="bold">{formatMoney(order.total)}</Text>
            </View>
            <Text variant="caption" color="ink-soft" numberOfLines={1}>
              {joinParts(...order.items.map(pickName)) || order.dropoff.text}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatDayAndTime(order.scheduled_at ?? order.created_at)}
            </Text>
          </View>
        </View>
        {isOrderOpen(order) && <OrderProgress timeline={order.timeline} />}
      </Touchable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={t(`orders.stages.${order.stage}`)} tone={STAGE_TONES[order.stage] ?? 'brand'} />
        {isReorderable(order) && (
          <Button
            isCompact
            variant="subtle"
            icon="refresh"
            title={t('orders.reorder.action')}
            isLoading={isReordering}
            onPress={() => onReorder(order)}
          />
        )}
      </View>
    </View>
  );
}
