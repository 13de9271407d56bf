import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MedicalCenterSummary } from '@/lib/api/generated';
import type { CenterFilters } from '@/lib/bookings/centerFilters';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

import { CenterPicture } from './CenterPicture';

export function CenterCard({ center, filters }: { center: MedicalCenterSummary; filters: CenterFilters }) {
  const { t } = useTranslation();
  const { pickName, pickText, formatDistance, formatMoney, formatDayAndTime } = useFormatter();
  const district = pickText(center.district_ar, center.district_en);
  const distance = center.distance_km !== null && formatDistance(center.distance_km);
  const offerings = center.kinds.map((kind) => t(`bookings.kinds.${kind}`));
  const params = { vendorId: center.id, kind: filters.kind, specialty: filters.specialty };
  return (
    <Touchable
      onPress={() => router.push({ pathname: '/medical/[vendorId]', params })}
      className="gap-3 rounded-card bg-surface p-3"
    >
      <View className="flex-row items-center gap-3">
        <CenterPicture center={center} size={72} />
        <View className="flex-1">
          <Text variant="section" numberOfLines={2}>
            {pickName(center)}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts(...offerings, center.has_home_visit && t('bookings.homeVisit'))}
          </Text>
          <Text variant="caption" color="ink-soft">
            {joinParts(district, distance)}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          icon="time"
          tone={center.next_slot_at ? 'success' : 'neutral'}
          label={center.next_slot_at ? formatDayAndTime(center.next_slot_at) : t('bookings.directory.noSlots')}
        />
        <Text weight="black">{t('bookings.directory.fromPrice', { price: formatMoney(center.min_price_egp) })}</Text>
      </View>
    </Touchable>
  );
}
