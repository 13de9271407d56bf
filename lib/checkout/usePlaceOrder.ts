import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';

import { getErrorCode, translateError } from '@/lib/api/errors';
import { type OrderRequest, placeOrder, startCardPayment } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { invalidateTopics } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { openOrder } from '@/lib/orders/presentation';
import { openPaymentScreen } from '@/lib/payments/cardPayment';
import { showToast } from '@/lib/toast';

type Callbacks = { onPlaced?(): void; onScheduleNeeded(): void; onPaymentNeeded(): void };

export function usePlaceOrder({ onPlaced, onScheduleNeeded, onPaymentNeeded }: Callbacks) {
  return useApiMutation({
    async mutationFn(body: OrderRequest) {
      const { data: order } = await sendIdempotently('placeOrder', body, (headers) => placeOrder({ body, headers }));
      if (Number(order.card_due) === 0) return { order };
      // The order exists even if this request fails; its screen then offers the payment.
      const { data: payment } = await startCardPayment({ path: { order_id: order.id }, throwOnError: false });
      return { order, payment };
    },
    onSuccess({ order, payment }) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      void invalidateTopics(['orders', 'account', 'wallet', 'points', 'prescriptions']);
      onPlaced?.();
      if (router.canDismiss()) router.dismissAll();
      openOrder(order.id);
      if (payment) openPaymentScreen(payment.id);
    },
    onError(error) {
      showToast(translateError(error), 'danger');
      void invalidateTopics(['checkout', 'account']);
      const code = getErrorCode(error);
      if (code === 'vendor_closed' || code === 'invalid_schedule') onScheduleNeeded();
      if (code === 'insufficient_balance' || code === 'card_unavailable') onPaymentNeeded();
    },
  });
}
