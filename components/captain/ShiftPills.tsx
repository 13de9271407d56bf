import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shadows } from '@/constants/theme';
import { getCaptainEarningsOptions } from '@/lib/api/queries';
import type { OnlineToggle } from '@/lib/captain/useOnlineToggle';
import { useFormatter } from '@/lib/i18n/format';

const PILL_CLASS_NAME = 'min-h-control flex-row items-center gap-2 rounded-full px-4';
const PILL_STYLE = { boxShadow: shadows.floating };

/** The online switch and today's earnings, floating over the map. */
export function ShiftPills({ isOnline, toggle }: { isOnline: boolean; toggle: OnlineToggle }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const insets = useSafeAreaInsets();
  const earnings = useQuery(getCaptainEarningsOptions()).data;

  return (
    <View
      className="absolute inset-x-gutter flex-row flex-wrap justify-between gap-2"
      style={{ top: insets.top + 12, pointerEvents: 'box-none' }}
    >
      <Touchable
        role="switch"
        aria-checked={isOnline}
        disabled={toggle.isPending}
        onPress={() => toggle.setOnline(!isOnline)}
        className={`${PILL_CLASS_NAME} bg-surface`}
        style={PILL_STYLE}
      >
        <View className={`h-2.5 w-2.5 rounded-full ${isOnline ? 'bg-success' : 'bg-muted'}`} />
        <Text weight="bold">{t(isOnline ? 'captain.online' : 'captain.offline')}</Text>
      </Touchable>
      {earnings && (
        <Touchable
          onPress={() => router.navigate('/captain/earnings')}
          className={`${PILL_CLASS_NAME} bg-ink`}
          style={PILL_STYLE}
        >
          <Text weight="bold" color="surface">
            {t('captain.todayEarnings')}
          </Text>
          <Text weight="black" color="brand">
            {formatMoney(earnings.today.amount)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
