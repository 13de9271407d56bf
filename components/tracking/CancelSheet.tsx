import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import type { CustomerOrder } from '@/lib/api/generated';
import { cancelOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { showToast } from '@/lib/toast';

type CancelSheetProps = { order: CustomerOrder; isOpen: boolean; onClose(): void };

export function CancelSheet({ order, isOpen, onClose }: CancelSheetProps) {
  const { t } = useTranslation();
  const [isRefundToWallet, setIsRefundToWallet] = useState(false);
  const cancellation = useApiMutation({
    ...cancelOrderMutation(),
    invalidates: ['orders', 'account', 'wallet', 'points'],
    onSuccess() {
      onClose();
      showToast(t('orders.cancel.done'));
    },
  });
  const hasCardPart = Number(order.paid.card) > Number(order.paid.refunded_to_card);
  const isPrepaid = hasCardPart || Number(order.paid.wallet) > 0;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('orders.cancel.title')}
      message={t(isPrepaid ? 'orders.cancel.prepaidMessage' : 'orders.cancel.message')}
      confirmTitle={t('orders.cancel.confirm')}
      isLoading={cancellation.isPending}
      onConfirm={() =>
        cancellation.mutate({ path: { order_id: order.id }, body: { refund_to_wallet: isRefundToWallet } })
      }
    >
      {hasCardPart && (
        <RowGroup>
          <ChoiceRow
            icon="card"
            title={t('orders.cancel.toCard')}
            subtitle={t('orders.cancel.toCardHint')}
            isSelected={!isRefundToWallet}
            onPress={() => setIsRefundToWallet(false)}
          />
          <ChoiceRow
            icon="wallet"
            title={t('orders.cancel.toWallet')}
            subtitle={t('orders.cancel.toWalletHint')}
            isSelected={isRefundToWallet}
            onPress={() => setIsRefundToWallet(true)}
          />
        </RowGroup>
      )}
    </ConfirmSheet>
  );
}
