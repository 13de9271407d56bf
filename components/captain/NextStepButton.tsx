import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ActiveJob, JobStep } from '@/lib/api/generated';
import { advanceJobMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { getJobStage } from '@/lib/captain/jobStage';
import { enqueueStep, useStepQueue } from '@/lib/captain/stepQueue';
import { useFormatter } from '@/lib/i18n/format';

import { CashNotice } from './CashNotice';

export function NextStepButton({ job }: { job: ActiveJob }) {
  const { t } = useTranslation();
  const stage = getJobStage(job);
  const title = t(`captain.actions.${stage}`);

  switch (stage) {
    case 'store':
      return <Button flex={1} title={title} onPress={() => takeStep(job, 'preparing')} />;
    case 'shopping':
      return <PurchaseButton job={job} title={title} />;
    case 'receipt':
    case 'receiptDeclined':
      return <Button flex={1} icon="camera" title={title} onPress={() => router.push('/captain/receipt')} />;
    case 'pickup':
    case 'delivery':
      return <HandoverButton job={job} title={title} isPickup={stage === 'pickup'} />;
    default:
      return <Button flex={1} isDisabled title={title} onPress={() => undefined} />;
  }
}

function takeStep(job: ActiveJob, status: JobStep['status']): void {
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  void enqueueStep({ orderId: job.id, status });
}

/** Delivery cannot be undone and cash is easy to forget, so both ask first. */
function HandoverButton({ job, title, isPickup }: { job: ActiveJob; title: string; isPickup: boolean }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const hasCash = Number(job.cash_due) > 0 && job.cash_stop === (isPickup ? 'pickup' : 'dropoff');

  function completeHandover(): void {
    confirmation.close();
    takeStep(job, isPickup ? 'picked_up' : 'delivered');
  }

  return (
    <>
      <Button flex={1} title={title} onPress={isPickup && !hasCash ? completeHandover : confirmation.open} />
      <ConfirmSheet
        isDestructive={false}
        title={t(isPickup ? 'captain.confirmPickupTitle' : 'captain.confirmDeliveryTitle')}
        message={t(hasCash ? 'captain.confirmCashMessage' : 'captain.confirmDeliveryMessage')}
        confirmTitle={t(hasCash ? 'captain.confirmCash' : 'captain.confirmDelivery')}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        onConfirm={completeHandover}
      >
        {hasCash && <CashNotice amount={job.cash_due} banknote={job.banknote} isFromSender={isPickup} />}
      </ConfirmSheet>
    </>
  );
}

/** Never queued: the customer can cancel until the server has this step, so the captain must not pay before then. */
function PurchaseButton({ job, title }: { job: ActiveJob; title: string }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const confirmation = useDisclosure();
  const hasQueuedSteps = useStepQueue(({ steps }) => steps.length > 0);
  const purchase = useApiMutation({ ...advanceJobMutation(), invalidates: ['captain'] });

  return (
    <>
      <Button flex={1} title={title} isDisabled={hasQueuedSteps} onPress={confirmation.open} />
      <ConfirmSheet
        isDestructive={false}
        title={t('captain.confirmPurchaseTitle')}
        message={t('captain.confirmPurchaseMessage', { limit: formatMoney(job.errand?.spending_limit ?? 0) })}
        confirmTitle={t('captain.confirmPurchase')}
        isOpen={confirmation.isOpen}
        isLoading={purchase.isPending}
        onClose={confirmation.close}
        onConfirm={() => purchase.mutate({ path: { order_id: job.id }, body: { status: 'ready' } })}
      />
    </>
  );
}
