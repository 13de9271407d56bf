import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useRemainingSeconds } from '@/hooks/useServerTime';
import type { CustomerOrder } from '@/lib/api/generated';
import { useOrderTracking } from '@/lib/orders/queries';

export function LiveHeadline({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const tracking = useOrderTracking(order.id);
  const headline = tracking?.eta_min
    ? t('orders.tracking.arrivesIn', { duration: t('units.minutes', { count: tracking.eta_min }) })
    : t('orders.number', { number: order.number });
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text aria-live="polite" color="muted" className="shrink">
          {t(`orders.stages.${order.stage}`)}
        </Text>
        {tracking?.location_delayed_at && (
          <FreshnessBadge delayedAt={tracking.location_delayed_at} isDelayed={tracking.is_location_delayed} />
        )}
      </View>
      <Text role="heading" variant="headline">
        {headline}
      </Text>
    </View>
  );
}

/** Also counts down on the phone, because the customer's own connection may be the one that dropped. */
function FreshnessBadge({ delayedAt, isDelayed }: { delayedAt: string; isDelayed: boolean }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(delayedAt);
  if (isDelayed || remainingSeconds === 0) {
    return <Badge tone="danger" icon="time" label={t('orders.tracking.locationDelayed')} />;
  }
  return <Badge tone="success" icon="radio-button-on" label={t('orders.tracking.live')} />;
}
