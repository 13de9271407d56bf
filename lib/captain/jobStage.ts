import type { ActiveJob } from '@/lib/api/generated';

export type JobStage =
  | 'awaitingVendor'
  | 'pickup'
  | 'store'
  | 'shopping'
  | 'receipt'
  | 'awaitingApproval'
  | 'receiptDeclined'
  | 'delivery'
  | 'delivered';

/** Returns what the captain is doing now, which decides the heading and the one next-step button. */
export function getJobStage({ type, status, errand }: ActiveJob): JobStage {
  if (status === 'delivered') return 'delivered';
  if (errand?.receipt_status === 'awaiting_approval') return 'awaitingApproval';
  if (errand?.receipt_status === 'declined') return 'receiptDeclined';
  if (status === 'picked_up') return 'delivery';
  if (type !== 'errand') return type === 'parcel' || status === 'ready' ? 'pickup' : 'awaitingVendor';
  if (status === 'ready') return 'receipt';
  return status === 'preparing' ? 'shopping' : 'store';
}

export function hasLeftPickup({ status }: ActiveJob): boolean {
  return status === 'picked_up' || status === 'delivered';
}
