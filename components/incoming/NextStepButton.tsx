import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { VendorOrderOut } from '@/lib/api/generated';
import { markOrderReadyMutation, startPreparingOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useOrderPath } from '@/lib/incoming/queries';

/** Moves an accepted order to preparing, and a preparing one to ready. */
export function NextStepButton({ order, isCompact }: { order: VendorOrderOut; isCompact?: boolean }) {
  const { t } = useTranslation();
  const path = useOrderPath(order);
  const start = useApiMutation({ ...startPreparingOrderMutation(), invalidates: ['orders'] });
  const completion = useApiMutation({ ...markOrderReadyMutation(), invalidates: ['orders'] });
  const isStarted = order.status === 'preparing';
  const step = isStarted ? completion : start;
  return (
    <Button
      isCompact={isCompact}
      variant={isStarted ? 'dark' : 'primary'}
      title={t(isStarted ? 'incoming.markReady' : 'incoming.startPreparing')}
      isLoading={step.isPending}
      onPress={() => step.mutate({ path })}
    />
  );
}
