import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ActiveJob } from '@/lib/api/generated';
import { getJobStage, hasLeftPickup } from '@/lib/captain/jobStage';
import { useStepQueue } from '@/lib/captain/stepQueue';
import type { OnlineToggle } from '@/lib/captain/useOnlineToggle';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

import { CashNotice } from './CashNotice';
import { JobContents } from './JobContents';
import { LocationNotice } from './LocationNotice';
import { NextStepButton } from './NextStepButton';
import { Panel } from './Panel';
import { DropoffCard, PickupCard } from './StopCard';

export function ActiveJobPanel({ job, toggle }: { job: ActiveJob; toggle: OnlineToggle }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isDelayed = useStepQueue((queue) => queue.isDelayed);
  const isDelivering = hasLeftPickup(job);

  return (
    <Panel footer={<NextStepButton job={job} />}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text color="muted" className="-mb-1">
            {joinParts(
              t('orders.number', { number: job.number }),
              job.item_count > 0 && t('units.items', { count: job.item_count }),
            )}
          </Text>
          <Text role="heading" variant="title">
            {t(`captain.stages.${getJobStage(job)}`)}
          </Text>
        </View>
        <Badge tone="success" label={formatMoney(job.earning, true)} />
      </View>
      {isDelayed && <Notice icon="cloud-offline" message={t('captain.stepQueued')} />}
      <LocationNotice isOnline toggle={toggle} />
      <StageNotice job={job} />
      <JobCashNotice job={job} />
      {isDelivering ? <DropoffCard job={job} isCurrent /> : <PickupCard job={job} />}
      {!isDelivering && <JobContents job={job} />}
      {isDelivering ? <JobContents job={job} /> : <DropoffCard job={job} />}
    </Panel>
  );
}

function StageNotice({ job }: { job: ActiveJob }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const stage = getJobStage(job);
  const amount = formatMoney(job.errand?.actual_cost_egp ?? 0);

  if (stage === 'awaitingVendor' && job.promised_ready_at) {
    return <Notice icon="time" message={t('captain.readyAt', { time: formatTime(job.promised_ready_at) })} />;
  }
  if (stage === 'awaitingApproval') {
    return (
      <Notice icon="hourglass" message={t('captain.receiptPending', { amount })}>
        <Button
          isCompact
          variant="secondary"
          title={t('captain.correctReceipt')}
          onPress={() => router.push('/captain/receipt')}
        />
      </Notice>
    );
  }
  if (stage === 'receiptDeclined') {
    return <Notice tone="danger" icon="close-circle" message={t('captain.receiptDeclined', { amount })} />;
  }
  return null;
}

function JobCashNotice({ job }: { job: ActiveJob }) {
  const { t } = useTranslation();
  const isFromSender = job.cash_stop === 'pickup';
  const receiptStatus = job.errand?.receipt_status;

  // `cash_due` still holds the budget, which the receipt has exceeded.
  if (receiptStatus === 'awaiting_approval' || receiptStatus === 'declined') return null;
  if (isFromSender && hasLeftPickup(job) && Number(job.cash_due) > 0) {
    return <Notice tone="success" icon="checkmark-circle" message={t('captain.paidBySender')} />;
  }
  const isEstimate = receiptStatus === null;
  return (
    <CashNotice amount={job.cash_due} banknote={job.banknote} isFromSender={isFromSender} isEstimate={isEstimate} />
  );
}
