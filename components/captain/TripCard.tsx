import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { JobOfferOut, PastJob } from '@/lib/api/generated';
import { useJobLabels } from '@/lib/captain/jobLabels';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

/** The two ends of a job by district, for when the captain may not see the addresses. */
export function TripCard({ trip, approachKm }: { trip: JobOfferOut | PastJob; approachKm?: number }) {
  const { t } = useTranslation();
  const { getJobName, getDistrict } = useJobLabels();
  // Without a store location, the only known distance is from the captain to the customer.
  const [pickupKm, dropoffKm] = trip.pickup ? [approachKm, trip.distance_km] : [undefined, approachKm];

  return (
    <Card className="gap-1 py-2.5">
      <StopLine
        icon={trip.type === 'parcel' ? 'cube' : 'storefront'}
        title={getJobName(trip)}
        caption={trip.pickup ? joinParts(t('captain.pickup'), getDistrict(trip.pickup)) : t('captain.anyStore')}
        distanceKm={pickupKm}
      />
      <StopLine
        icon="location"
        title={getDistrict(trip.dropoff) || t('captain.customer')}
        caption={t('captain.dropoff')}
        distanceKm={dropoffKm}
      />
    </Card>
  );
}

type StopLineProps = { icon: IconName; title: string; caption: string; distanceKm?: number };

function StopLine({ icon, title, caption, distanceKm }: StopLineProps) {
  const { formatDistance } = useFormatter();
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={22} />
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </View>
      {distanceKm !== undefined && <Text weight="bold">{formatDistance(distanceKm)}</Text>}
    </View>
  );
}
