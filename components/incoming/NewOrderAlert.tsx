import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useServerTime } from '@/hooks/useServerTime';
import { useOpenOrdersQuery } from '@/lib/incoming/queries';
import { isAwaitingStaff } from '@/lib/incoming/stages';
import { useServices } from '@/lib/services';

/** Keeps the screen awake, and sounds while an order awaits an answer. Mount it once, above the staff screens. */
export function NewOrderAlert() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { sound } = useServices();
  const now = useServerTime();
  const newOrders = (useOpenOrdersQuery().data ?? []).filter(isAwaitingStaff);
  // The deadline check silences a cached order that expired while the phone was offline.
  const isAnswerDue = newOrders.some((order) => Date.parse(order.answer_deadline_at) > now);

  useEffect(() => (isAnswerDue ? sound.startChime() : undefined), [isAnswerDue, sound]);
  return null;
}
