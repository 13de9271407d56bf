import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getCaptainEarningsOptions } from '@/lib/api/queries';
import type { OnlineToggle } from '@/lib/captain/useOnlineToggle';
import { useFormatter } from '@/lib/i18n/format';

import { MapPill } from './MapOverlay';

/** The online switch and today's earnings, floating over the map. */
export function ShiftPills({ isOnline, toggle }: { isOnline: boolean; toggle: OnlineToggle }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const earnings = useQuery(getCaptainEarningsOptions()).data;

  return (
    <>
      <MapPill
        role="switch"
        aria-checked={isOnline}
        disabled={toggle.isPending}
        onPress={() => toggle.setOnline(!isOnline)}
      >
        <View className={`h-2.5 w-2.5 rounded-full ${isOnline ? 'bg-success' : 'bg-muted'}`} />
        <Text weight="bold">{t(isOnline ? 'captain.online' : 'captain.offline')}</Text>
      </MapPill>
      {earnings && (
        <MapPill isDark onPress={() => router.navigate('/captain/earnings')}>
          <Text weight="bold" color="surface">
            {t('captain.todayEarnings')}
          </Text>
          <Text weight="black" color="brand">
            {formatMoney(earnings.today.amount)}
          </Text>
        </MapPill>
      )}
    </>
  );
}
