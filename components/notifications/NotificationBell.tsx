import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { useUnreadCount } from '@/lib/notifications/inbox';

export function NotificationBell() {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notifications.title')}
      badgeCount={useUnreadCount()}
      onPress={() => router.push('/notifications')}
    />
  );
}
