import { useTranslation } from 'react-i18next';

import { useServerTime } from '@/hooks/useServerTime';
import type { VendorOrderOut } from '@/lib/api/generated';
import { countItems } from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

const REFRESH_INTERVAL_MS = 10_000;

/** The lines that describe an order to its vendor. */
export function useOrderText(order: VendorOrderOut) {
  const { t } = useTranslation();
  const { formatDistance, formatTime, pickText } = useFormatter();
  const now = useServerTime(REFRESH_INTERVAL_MS);

  function describeCaptain({ captain, dispatch_at }: VendorOrderOut): string {
    if (captain?.arrival_minutes === null) return t('incoming.captain.assigned');
    if (captain?.arrival_minutes === 0) return t('incoming.captain.arrived');
    if (captain) {
      return t('incoming.captain.arrivesIn', { duration: t('units.minutes', { count: captain.arrival_minutes }) });
    }
    if (!dispatch_at) return t('incoming.captain.none');
    return Date.parse(dispatch_at) > now
      ? t('incoming.captain.searchStartsAt', { time: formatTime(dispatch_at) })
      : t('incoming.captain.searching');
  }

  const deliveryParts = [
    t(`incoming.paymentMethods.${order.payment_method}`),
    pickText(order.district_ar, order.district_en),
    formatDistance(order.distance_km),
  ];
  return {
    title: t('orders.number', { number: order.number }),
    itemCountText: t('units.items', { count: countItems(order.items) }),
    deliveryText: joinParts(...deliveryParts),
    captainText: describeCaptain(order),
    isLate: order.promised_ready_at !== null && Date.parse(order.promised_ready_at) < now,
  };
}
