import type { OrderStatus, VendorOrderOut } from '@/lib/api/generated';

export const OPEN_STAGES = ['new', 'preparing', 'ready'] as const;

export type OpenStage = (typeof OPEN_STAGES)[number];
export type Stage = OpenStage | 'past';

const STAGES_BY_STATUS: Record<OrderStatus, Stage> = {
  placed: 'new',
  accepted: 'preparing',
  preparing: 'preparing',
  ready: 'ready',
  picked_up: 'past',
  delivered: 'past',
  cancelled: 'past',
};

const PREPARATION_MINUTES = [10, 15, 25, 40];

export function getStage(order: Pick<VendorOrderOut, 'status'>): Stage {
  return STAGES_BY_STATUS[order.status];
}

/** A prescription order arrives already accepted, so it counts as unseen until its preparation starts. */
export function isAwaitingStaff({ type, status }: Pick<VendorOrderOut, 'type' | 'status'>): boolean {
  return status === 'placed' || (type === 'prescription' && status === 'accepted');
}

export function filterByStage(orders: VendorOrderOut[], stage: Stage): VendorOrderOut[] {
  return orders.filter((order) => getStage(order) === stage);
}

/** Returns the standard preparation times, with the vendor's usual time in place of the nearest one. */
export function listPreparationChoices(usualMinutes: number): number[] {
  const differences = PREPARATION_MINUTES.map((minutes) => Math.abs(minutes - usualMinutes));
  const nearestIndex = differences.indexOf(Math.min(...differences));
  return PREPARATION_MINUTES.map((minutes, index) => (index === nearestIndex ? usualMinutes : minutes));
}
