import { t } from 'i18next';

import type { JobOfferOut } from '@/lib/api/generated';
import { getLanguage } from '@/lib/i18n';
import { getFormatter } from '@/lib/i18n/format';
import type { LocalNotificationService } from '@/lib/services/localNotifications';

const NOTIFICATION_ID = 'job-offer';

let lastOfferId: string | undefined;

/** Rings once for each offer, whether a position's response or the open app sees it first, and dismisses a closed one. */
export async function syncOfferAlert(notifications: LocalNotificationService, offer: JobOfferOut | null) {
  if (!offer) return notifications.dismissNotification(NOTIFICATION_ID);
  if (offer.id === lastOfferId) return;
  lastOfferId = offer.id;
  const { formatMoney, formatDistance } = getFormatter(getLanguage());
  await notifications.showNotification({
    id: NOTIFICATION_ID,
    target: 'captain_job',
    isUrgent: true,
    title: t('captain.offerAlertTitle', { earning: formatMoney(offer.earning) }),
    body: t('captain.offerAlertBody', { distance: formatDistance(offer.approach_distance_km) }),
  });
}
