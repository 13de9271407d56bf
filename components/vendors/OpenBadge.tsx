import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useServerTime } from '@/hooks/useServerTime';
import type { VendorOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

const MINUTE_MS = 60_000;
/** Beyond this, a time of day alone would be ambiguous. */
const TIME_OF_DAY_HORIZON_MS = 20 * 60 * MINUTE_MS;

export function OpenBadge({ vendor, isAlwaysOpen }: { vendor: VendorOut; isAlwaysOpen?: boolean }) {
  const { t } = useTranslation();
  if (vendor.is_open) {
    return <Badge tone="success" label={isAlwaysOpen ? t('vendors.status.alwaysOpen') : t('vendors.status.open')} />;
  }
  if (vendor.next_open_at) return <OpeningBadge opensAt={vendor.next_open_at} />;
  return <Badge tone="danger" label={vendor.is_paused ? t('vendors.status.paused') : t('vendors.status.closed')} />;
}

function OpeningBadge({ opensAt }: { opensAt: string }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatter();
  const isSoon = Date.parse(opensAt) - useServerTime(MINUTE_MS) < TIME_OF_DAY_HORIZON_MS;
  const time = isSoon ? formatTime(opensAt) : formatWeekday(opensAt);
  return <Badge tone="danger" label={t('vendors.status.opensAt', { time })} />;
}
