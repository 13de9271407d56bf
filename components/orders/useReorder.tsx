import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddToCart } from '@/components/cart/useAddToCart';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { type CustomerOrderSummary, listProductsByIds } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import type { CartLine } from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';
import { listProductIds, planReorder, type ReorderPlan } from '@/lib/orders/reorder';
import { showToast } from '@/lib/toast';

async function fetchReorderPlan(order: CustomerOrderSummary): Promise<ReorderPlan> {
  const { data: products } = await listProductsByIds({ query: { ids: listProductIds(order) } });
  return planReorder(order.items, products);
}

/** Fills the cart from an earlier order at today's prices. Render `reorderSheets` once in the screen. */
export function useReorder() {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const { fillCart, confirmSheet } = useAddToCart();
  const unavailableSheet = useDisclosure();
  const [partialReorder, setPartialReorder] = useState<ReorderPlan & { order: CustomerOrderSummary }>();

  function openCart({ vendor, vendor_id }: CustomerOrderSummary, lines: CartLine[]): void {
    if (vendor && vendor_id) fillCart({ id: vendor_id, ...vendor }, lines, () => router.push('/cart'));
  }

  const planning = useApiMutation({
    mutationFn: fetchReorderPlan,
    onSuccess(plan, order) {
      if (plan.lines.length === 0) return showToast(t('orders.reorder.nothingAvailable'), 'danger');
      if (plan.unavailableLines.length === 0) return openCart(order, plan.lines);
      setPartialReorder({ ...plan, order });
      unavailableSheet.open();
    },
  });

  function confirmPartialReorder(): void {
    unavailableSheet.close();
    if (partialReorder) openCart(partialReorder.order, partialReorder.lines);
  }

  const reorderSheets = (
    <>
      <ConfirmSheet
        isOpen={unavailableSheet.isOpen}
        onClose={unavailableSheet.close}
        title={t('orders.reorder.partialTitle')}
        message={t('orders.reorder.partialMessage')}
        confirmTitle={t('orders.reorder.partialConfirm')}
        isDestructive={false}
        onConfirm={confirmPartialReorder}
      >
        {partialReorder?.unavailableLines.map((line) => (
          <Notice key={line.id} tone="danger" icon="close-circle" message={pickName(line)} />
        ))}
      </ConfirmSheet>
      {confirmSheet}
    </>
  );
  const pendingOrderId = planning.isPending ? planning.variables.id : undefined;
  return { startReorder: planning.mutate, pendingOrderId, reorderSheets };
}
