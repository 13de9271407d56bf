import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { RatingFact } from '@/components/vendors/VendorFacts';
import type { OrderCaptain } from '@/lib/api/generated';
import { callPhone } from '@/lib/externalApps';

export function CaptainCard({ captain }: { captain: OrderCaptain }) {
  const { t } = useTranslation();
  const { first_name: name, phone } = captain;
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface p-3">
      <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-brand-faint">
        <Text variant="section">{[...name][0]}</Text>
      </View>
      <View className="flex-1">
        <Text weight="black">{t('rating.captain', { name })}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <RatingFact record={captain} />
          <Text variant="caption" color="muted">
            {t(`onboarding.captain.vehicles.${captain.vehicle}`)}
          </Text>
          <Text variant="caption" color="muted">
            {captain.plate}
          </Text>
        </View>
      </View>
      {phone !== null && (
        <IconButton
          variant="primary"
          icon="call"
          label={t('orders.tracking.callCaptain')}
          onPress={() => callPhone(phone)}
        />
      )}
    </View>
  );
}
