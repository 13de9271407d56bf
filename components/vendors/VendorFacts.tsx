import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DeliveryEstimate, VendorOut } from '@/lib/api/generated';
import { formatNumber, useFormatter } from '@/lib/i18n/format';

function Fact({ icon, text, label }: { icon: IconName; text: string; label?: string }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} />
      <Text aria-label={label} variant="caption" weight="bold">
        {text}
      </Text>
    </View>
  );
}

export function RatingFact({ record }: { record: { rating_avg: number; rating_count: number } }) {
  const { t } = useTranslation();
  const rating = record.rating_avg.toFixed(1);
  const isRated = record.rating_count > 0;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={13} color="star" />
      <Text aria-label={isRated ? t('vendors.facts.rating', { rating }) : undefined} variant="caption" weight="bold">
        {isRated ? rating : t('vendors.facts.new')}
      </Text>
      {isRated && (
        <Text variant="caption" color="muted">
          ({formatNumber(record.rating_count)})
        </Text>
      )}
    </View>
  );
}

export function DeliveryFacts({ delivery }: { delivery: DeliveryEstimate }) {
  const { t } = useTranslation();
  const fee = useFormatter().formatMoney(delivery.fee);
  return (
    <>
      <Fact icon="time-outline" text={t('units.minutesShort', { count: delivery.minutes })} />
      <Fact icon="bicycle-outline" text={fee} label={t('vendors.facts.fee', { fee })} />
    </>
  );
}

export function VendorFacts({ vendor, hasDistance }: { vendor: VendorOut; hasDistance?: boolean }) {
  const { formatDistance } = useFormatter();
  const { delivery } = vendor;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <RatingFact record={vendor} />
      {delivery && <DeliveryFacts delivery={delivery} />}
      {delivery && hasDistance && <Fact icon="navigate-outline" text={formatDistance(delivery.distance_km)} />}
    </View>
  );
}
