import { isAxiosError } from 'axios';
import { t } from 'i18next';

import { translateError } from '@/lib/api/errors';
import { type ActiveJob, advanceJob, type JobStep } from '@/lib/api/generated';
import { invalidateTopics } from '@/lib/api/queryClient';
import { createAccountStore } from '@/lib/session/accountStorage';
import { showToast } from '@/lib/toast';

import { updateCaptainState } from './captainState';

type QueuedStep = JobStep & { orderId: string };

/** Request timeout and rate limit: the same step can succeed later. */
const TRANSIENT_STATUSES = [408, 429];
const EMPTY_QUEUE = { steps: [] as QueuedStep[], isDelayed: false };

/** Status changes that the server has not confirmed. It accepts a repeated one, so resending is safe. */
export const useStepQueue = createAccountStore('captainSteps', EMPTY_QUEUE);

let pendingSend: Promise<void> | null = null;

export function enqueueStep(step: QueuedStep): Promise<void> {
  useStepQueue.setState(({ steps }) => ({ steps: [...steps, step] }));
  return sendQueuedSteps();
}

/** Sends the steps in order, once however many callers ask together. */
export function sendQueuedSteps(): Promise<void> {
  pendingSend ??= sendRemainingSteps().finally(() => {
    pendingSend = null;
  });
  return pendingSend;
}

/** Returns the job as it will be once the server has received `steps`. */
export function applySteps(job: ActiveJob, steps: QueuedStep[]): ActiveJob {
  const step = steps.findLast(({ orderId }) => orderId === job.id);
  if (!step) return job;
  return { ...job, status: step.status, is_releasable: job.is_releasable && step.status === 'preparing' };
}

async function sendRemainingSteps(): Promise<void> {
  const [step] = useStepQueue.getState().steps;
  if (!step) return;
  try {
    await advanceJob({ path: { order_id: step.orderId }, body: { status: step.status } });
    completeStep(step);
  } catch (error) {
    if (!isRefusal(error)) return void useStepQueue.setState({ isDelayed: true });
    useStepQueue.setState(EMPTY_QUEUE);
    showToast(translateError(error), 'danger');
  }
  void invalidateTopics(['captain', 'earnings']);
  await sendRemainingSteps();
}

function completeStep(step: QueuedStep): void {
  const isDelivery = step.status === 'delivered';
  updateCaptainState((state) => {
    if (state.job?.id !== step.orderId) return state;
    return isDelivery ? { ...state, job: null, route: [] } : { ...state, job: applySteps(state.job, [step]) };
  });
  useStepQueue.setState(({ steps }) => ({ steps: steps.slice(1), isDelayed: false }));
  if (isDelivery) showToast(t('captain.deliveredToast'));
}

function isRefusal(error: unknown): boolean {
  const status = (isAxiosError(error) && error.status) || 0;
  return status >= 400 && status < 500 && !TRANSIENT_STATUSES.includes(status);
}
