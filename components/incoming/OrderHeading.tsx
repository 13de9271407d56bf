import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, type Tone } from '@/components/ui/Badge';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Text } from '@/components/ui/Text';
import type { OrderStatus, VendorOrderOut } from '@/lib/api/generated';
import { useOrderText } from '@/lib/incoming/useOrderText';

/** The number and destination, with the answer countdown of a new order or the status of any other. */
export function OrderHeading({ order }: { order: VendorOrderOut }) {
  const { title, deliveryText } = useOrderText(order);
  const answerSeconds = (Date.parse(order.answer_deadline_at) - Date.parse(order.released_at)) / 1000;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="muted">
          {deliveryText}
        </Text>
      </View>
      {order.status === 'placed' ? (
        <CountdownRing deadline={order.answer_deadline_at} totalSeconds={answerSeconds} />
      ) : (
        <StatusBadge status={order.status} />
      )}
    </View>
  );
}

const STATUS_TONES: Partial<Record<OrderStatus, Tone>> = {
  ready: 'success',
  delivered: 'success',
  cancelled: 'danger',
};

export function StatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status] ?? 'brand'} label={t(`incoming.statuses.${status}`)} />;
}
