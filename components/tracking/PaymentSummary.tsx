import { useTranslation } from 'react-i18next';

import { TotalsCard } from '@/components/checkout/TotalsCard';
import { AmountLine } from '@/components/ui/AmountLine';
import { Text } from '@/components/ui/Text';
import type { CustomerOrder } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { isOrderOpen } from '@/lib/orders/queries';

export function PaymentSummary({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { paid, errand, banknote } = order;
  const cashDue = isOrderOpen(order) ? Number(order.cash_due) : 0;
  const isUncharged = order.status === 'cancelled' && Number(paid.card) + Number(paid.wallet) === 0;
  return (
    <TotalsCard
      totals={order}
      distanceKm={order.distance_km}
      isBudget={errand !== null && errand.receipt_status !== 'accepted'}
    >
      <AmountLine label={t('orders.payment.wallet')} amount={paid.wallet} />
      <AmountLine label={t('orders.payment.card')} amount={paid.card} />
      <AmountLine label={t('orders.payment.cash')} amount={paid.cash} />
      <AmountLine label={t('orders.payment.cardDue')} amount={order.card_due} />
      <AmountLine label={t('orders.payment.cashDue')} amount={cashDue} color="ink" />
      <AmountLine label={t('orders.payment.refundedToCard')} amount={paid.refunded_to_card} color="success" />
      <AmountLine label={t('orders.payment.refundedToWallet')} amount={paid.refunded_to_wallet} color="success" />
      {cashDue > 0 && banknote !== null && (
        <Text variant="caption" color="muted">
          {t('checkout.changeFor', { amount: formatMoney(banknote) })}
        </Text>
      )}
      {isUncharged && <Text color="muted">{t('orders.payment.notCharged')}</Text>}
    </TotalsCard>
  );
}
