import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/useServerTime';
import type { CustomerOrder } from '@/lib/api/generated';
import { useOrderTracking } from '@/lib/orders/queries';

export function LiveHeadline({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text aria-live="polite" color="muted" className="shrink">
          {t(`orders.stages.${order.stage}`)}
        </Text>
        <FreshnessBadge orderId={order.id} />
      </View>
      <EtaHeadline order={order} />
    </View>
  );
}

function EtaHeadline({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const etaMinutes = useOrderTracking(order.id, 'eta_min');
  return (
    <Text role="heading" variant="headline">
      {etaMinutes
        ? t('orders.tracking.arrivesIn', { duration: t('units.minutes', { count: etaMinutes }) })
        : t('orders.number', { number: order.number })}
    </Text>
  );
}

/** Also compares the time on the phone, because the customer's own connection may be the one that dropped. */
function FreshnessBadge({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const delayedAt = useOrderTracking(orderId, 'location_delayed_at');
  const isDelayed = useOrderTracking(orderId, 'is_location_delayed');
  const serverTime = useServerTime();
  if (!delayedAt) return null;
  if (isDelayed || serverTime >= Date.parse(delayedAt)) {
    return <Badge tone="danger" icon="time" label={t('orders.tracking.locationDelayed')} />;
  }
  return <Badge tone="success" icon="radio-button-on" label={t('orders.tracking.live')} />;
}
