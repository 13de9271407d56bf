import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useOrders } from '@/lib/orders/queries';

import { OrderCard } from './OrderCard';
import { useReorder } from './useReorder';

export function OrdersTab() {
  const { t } = useTranslation();
  const query = useOrders();
  const { startReorder, pendingOrderId, reorderSheets } = useReorder();
  return (
    <>
      <PagedList
        query={query}
        skeleton={<ListSkeleton pictureSize={64} />}
        renderItem={(order) => (
          <OrderCard order={order} onReorder={startReorder} isReordering={order.id === pendingOrderId} />
        )}
        empty={
          <EmptyState illustration="receipt" title={t('orders.emptyTitle')} message={t('orders.emptyMessage')}>
            <Button title={t('orders.startOrdering')} onPress={() => router.navigate('/')} />
          </EmptyState>
        }
      />
      {reorderSheets}
    </>
  );
}
