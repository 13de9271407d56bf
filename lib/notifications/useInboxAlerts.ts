import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { NotificationOut } from '@/lib/api/generated';
import { getInboxSummaryOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';
import { useServices } from '@/lib/services';

import { buildNotificationLink } from './inbox';

/** Raises a local notification for each inbox entry that arrives while the app runs. */
export function useInboxAlerts(): void {
  const { localNotifications } = useServices();
  const { pickText } = useFormatter();
  const { data, isSuccess, isFetchedAfterMount } = useQuery({
    ...getInboxSummaryOptions(),
    refetchOnMount: 'always',
    refetchInterval: POLL_INTERVAL_MS,
  });
  const alerts = isSuccess && isFetchedAfterMount ? data.alerts : undefined;
  const seenIds = useRef<Set<string>>(null);

  const showAlert = useEffectEvent((alert: NotificationOut) =>
    localNotifications.showNotification({
      ...buildNotificationLink(alert),
      id: alert.id,
      title: pickText(alert.title_ar, alert.title_en),
      body: pickText(alert.body_ar, alert.body_en),
      isUrgent: alert.category === 'work',
    }),
  );

  useEffect(() => {
    if (!alerts) return;
    // The first response holds what arrived before the launch, which the badge already shows.
    seenIds.current ??= new Set(alerts.map(({ id }) => id));
    for (const alert of [...alerts].reverse()) {
      if (!seenIds.current.has(alert.id)) void showAlert(alert);
      seenIds.current.add(alert.id);
    }
  }, [alerts]);
}
