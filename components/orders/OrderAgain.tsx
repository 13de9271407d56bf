import { useTranslation } from 'react-i18next';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { useOrders } from '@/lib/orders/queries';
import { selectOrdersToRepeat } from '@/lib/orders/reorder';

import { OrderCard } from './OrderCard';
import { useReorder } from './useReorder';

const MAX_ORDER_COUNT = 3;

export function OrderAgain() {
  const { t } = useTranslation();
  const recentOrders = useOrders().data?.pages[0]?.items ?? [];
  const orders = selectOrdersToRepeat(recentOrders).slice(0, MAX_ORDER_COUNT);
  const { startReorder, pendingOrderId, reorderSheets } = useReorder();
  if (orders.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('orders.reorder.title')} />
      {orders.map((order) => (
        <OrderCard key={order.id} order={order} onReorder={startReorder} isReordering={order.id === pendingOrderId} />
      ))}
      {reorderSheets}
    </>
  );
}
