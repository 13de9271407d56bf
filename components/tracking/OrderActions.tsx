import { useTranslation } from 'react-i18next';

import { useReorder } from '@/components/orders/useReorder';
import { Button } from '@/components/ui/Button';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CustomerOrder } from '@/lib/api/generated';
import { hasOpenDispute } from '@/lib/orders/queries';
import { isReorderable } from '@/lib/orders/reorder';

import { CancelSheet } from './CancelSheet';
import { ProblemSheet } from './ProblemSheet';

export function OrderActions({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const cancelSheet = useDisclosure();
  const problemSheet = useDisclosure();
  const { startReorder, pendingOrderId, reorderSheets } = useReorder();
  return (
    <>
      {isReorderable(order) && (
        <Button
          variant="dark"
          icon="refresh"
          title={t('orders.reorder.action')}
          isLoading={pendingOrderId === order.id}
          onPress={() => startReorder(order)}
        />
      )}
      {order.is_reportable && (
        <Button
          variant="secondary"
          icon="flag-outline"
          title={t(hasOpenDispute(order) ? 'orders.problem.addDetails' : 'orders.problem.action')}
          onPress={problemSheet.open}
        />
      )}
      {order.is_cancellable && (
        <Button variant="dangerText" title={t('orders.cancel.action')} onPress={cancelSheet.open} />
      )}
      <CancelSheet order={order} isOpen={cancelSheet.isOpen && order.is_cancellable} onClose={cancelSheet.close} />
      <ProblemSheet orderId={order.id} isOpen={problemSheet.isOpen} onClose={problemSheet.close} />
      {reorderSheets}
    </>
  );
}
