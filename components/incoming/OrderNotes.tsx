import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { VendorOrderOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

/** The customer's note and scheduled time, where there are any. */
export function OrderNotes({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  return (
    <>
      {order.note !== '' && <Notice icon="chatbubble-ellipses" message={order.note} />}
      {order.scheduled_at !== null && (
        <Notice
          tone="neutral"
          icon="calendar"
          message={t('incoming.scheduledFor', { time: formatDayAndTime(order.scheduled_at) })}
        />
      )}
    </>
  );
}
