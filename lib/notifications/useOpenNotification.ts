import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { canUseMode, useMode, useProfile } from '@/lib/account/profile';
import { markNotificationReadMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useServices } from '@/lib/services';
import type { NotificationLink } from '@/lib/services/localNotifications';
import { isSameMode } from '@/lib/session/mode';
import { switchMode } from '@/lib/session/modeNavigation';
import { showToast } from '@/lib/toast';

import { getDestination } from './destinations';

/** Returns a function that marks a notification as read and opens its screen, in the mode that the screen needs. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const profile = useProfile();
  const currentMode = useMode();
  // After a failure the notification stays unread, which needs no message.
  const readUpdate = useApiMutation({
    ...markNotificationReadMutation(),
    invalidates: ['notifications'],
    onError() {},
  });

  return (link) => {
    if (link.notificationId) {
      readUpdate.mutate({ path: { notification_id: link.notificationId } });
      void localNotifications.dismissNotification(link.notificationId);
    }
    const { route, mode = currentMode } = getDestination(link, currentMode);
    if (!canUseMode(profile, mode)) return showToast(t('notifications.accessEnded'), 'neutral');
    if (!isSameMode(mode, currentMode)) switchMode(mode);
    router.navigate(route);
  };
}
