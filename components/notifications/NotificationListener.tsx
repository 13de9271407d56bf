import { useEffect, useEffectEvent } from 'react';

import { useInboxAlerts } from '@/lib/notifications/useInboxAlerts';
import { useOpenNotification } from '@/lib/notifications/useOpenNotification';
import { usePush } from '@/lib/notifications/usePush';
import { useServices } from '@/lib/services';

/** Mounted after the signed-in navigator, so that the tap that launched the app can navigate. */
export function NotificationListener() {
  const { localNotifications } = useServices();
  const openNotification = useEffectEvent(useOpenNotification());
  useInboxAlerts();
  usePush();

  useEffect(() => localNotifications.onTap((link) => openNotification(link)), [localNotifications]);

  return null;
}
