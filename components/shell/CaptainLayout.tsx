import { Redirect, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMode } from '@/lib/account/profile';
import { useCaptainStateQuery } from '@/lib/captain/captainState';
import { useUnreadCount } from '@/lib/notifications/inbox';

import { FloatingTabs } from './TabBar';
import { useStackOptions } from './useStackOptions';

export function CaptainLayout() {
  const stackOptions = useStackOptions();
  return useMode().role === 'captain' ? <Stack screenOptions={stackOptions} /> : <Redirect href="/" />;
}

export function CaptainTabs() {
  const { t } = useTranslation();
  const offer = useCaptainStateQuery().data?.offer;
  const unreadCount = useUnreadCount();
  return (
    <FloatingTabs
      tabs={[
        { routeName: 'index', label: t('tabs.work'), icon: 'navigate', badgeCount: offer ? 1 : 0 },
        { routeName: 'earnings', label: t('tabs.earnings'), icon: 'wallet' },
        { routeName: 'history', label: t('tabs.history'), icon: 'time' },
        { routeName: 'account', label: t('tabs.account'), icon: 'person', badgeCount: unreadCount },
      ]}
    />
  );
}
