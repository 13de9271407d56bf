import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import type { IllustrationName } from '@/constants/illustrations';
import type { CustomerOrder, OrderStage } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { hasOpenDispute } from '@/lib/orders/queries';

const ILLUSTRATIONS: Partial<Record<OrderStage, IllustrationName>> = {
  awaiting_payment: 'card',
  scheduled: 'calendar',
  delivered: 'party',
  cancelled: 'warning',
};

/** The headline of an order that is not moving. */
export function StageCard({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatMoney } = useFormatter();
  const { cancellation } = order;
  const illustration = hasOpenDispute(order) ? 'hourglass' : (ILLUSTRATIONS[order.stage] ?? 'hourglass');

  function describeStage(): string {
    if (cancellation?.reason) return t(`orders.cancellationReasons.${cancellation.reason}`);
    if (order.closed_at) return formatDayAndTime(order.closed_at);
    if (order.stage === 'awaiting_payment') return formatMoney(order.card_due);
    if (order.stage === 'scheduled' && order.scheduled_at) return formatDayAndTime(order.scheduled_at);
    return t('orders.tracking.reviewMessage');
  }

  return (
    <Card isDark className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="title" color="brand">
          {t(`orders.stages.${order.stage}`)}
        </Text>
        <Text color="surface">{describeStage()}</Text>
        {Boolean(cancellation?.note) && (
          <Text color="muted-on-dark">{t('orders.tracking.reason', { reason: cancellation?.note })}</Text>
        )}
        {order.earned_points > 0 && (
          <Text variant="caption" color="muted-on-dark">
            {t('orders.tracking.earnedPoints', { points: t('units.points', { count: order.earned_points }) })}
          </Text>
        )}
      </View>
      <Picture illustration={illustration} size={72} radius={36} fill="cream" />
    </Card>
  );
}
