import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationBell } from '@/components/notifications/NotificationBell';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentVendor, useVendorPath } from '@/lib/account/staffVendor';
import { getVendorEarningsOptions, setVendorPauseMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { useVendorSettings } from '@/lib/vendorSettings/useVendorSettings';

const TOTALS_POLL_INTERVAL_MS = 60_000;

export function IncomingHero() {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const vendor = useCurrentVendor();
  const earningsOptions = getVendorEarningsOptions({ path: useVendorPath() });
  const today = useQuery({ ...earningsOptions, refetchInterval: TOTALS_POLL_INTERVAL_MS }).data?.today;
  const settings = useVendorSettings().data;
  return (
    <Hero>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-40 flex-1">
          <Text role="heading" variant="title" numberOfLines={1}>
            {pickName(vendor)}
          </Text>
          <Text variant="caption" weight="bold">
            {today
              ? t('incoming.todayTotals', {
                  orders: t('incoming.orderCount', { count: today.order_count }),
                  amount: formatMoney(today.amount),
                })
              : t('tabs.incoming')}
          </Text>
        </View>
        <View className="flex-row gap-2">
          {settings && <PauseSwitch isPaused={settings.is_paused} />}
          <NotificationBell />
        </View>
      </View>
    </Hero>
  );
}

function PauseSwitch({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const path = useVendorPath();
  const update = useApiMutation({ ...setVendorPauseMutation(), invalidates: ['vendors'] });
  return (
    <Touchable
      role="switch"
      aria-label={t('incoming.takingOrders')}
      aria-checked={!isPaused}
      disabled={update.isPending}
      onPress={() => update.mutate({ path, body: { is_paused: !isPaused } })}
      className={`min-h-control flex-row items-center gap-1.5 rounded-full px-3 ${isPaused ? 'bg-ink' : 'bg-surface'}`}
    >
      <View className={`h-2 w-2 rounded-full ${isPaused ? 'bg-brand' : 'bg-success'}`} />
      <Text variant="caption" weight="bold" color={isPaused ? 'surface' : 'ink'}>
        {t(isPaused ? 'incoming.paused' : 'incoming.takingOrders')}
      </Text>
    </Touchable>
  );
}
