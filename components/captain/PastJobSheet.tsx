import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/ui/AmountLine';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { PhotoStrip } from '@/components/ui/PhotoStrip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { JobDispute, PastJob } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

import { TripCard } from './TripCard';

const OUTCOME_TONES = { open: 'brand', completed: 'success', cancelled: 'danger' } as const;

export function PastJobSheet({ job, isOpen, onClose }: { job: PastJob; isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const isDelivered = job.status === 'delivered';

  return (
    <Sheet title={t('orders.number', { number: job.number })} isOpen={isOpen} onClose={onClose}>
      <Text color="muted" className="-mt-3">
        {joinParts(formatDayAndTime(job.created_at), job.status === 'cancelled' && t('captain.cancelled'))}
      </Text>
      {job.dispute && <DisputeNotice dispute={job.dispute} />}
      <TripCard trip={job} />
      {isDelivered && (
        <Card className="gap-1">
          <AmountLine label={t('captain.earning')} amount={job.earning} />
          <AmountLine label={t('captain.cashDue')} amount={job.cash_due} />
        </Card>
      )}
      {job.receipt_amount !== null && (
        <Card className="gap-2">
          <AmountLine label={t('captain.receipt')} amount={job.receipt_amount} />
          <PhotoStrip title={t('captain.receiptPhoto')} paths={[`/captain/jobs/${job.id}/receipt`]} />
        </Card>
      )}
    </Sheet>
  );
}

function DisputeNotice({ dispute }: { dispute: JobDispute }) {
  const { t } = useTranslation();
  const outcome = dispute.outcome ?? 'open';
  const message = `${t(`captain.problems.${dispute.reason}`)}\n${t(`captain.disputeOutcomes.${outcome}`)}`;
  return <Notice tone={OUTCOME_TONES[outcome]} icon="alert-circle" message={message} />;
}
