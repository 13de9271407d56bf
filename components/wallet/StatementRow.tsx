import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { StatementEntry, TransactionKind } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { HistoryRow } from './HistoryRow';

const ICONS: Record<TransactionKind, IconName> = {
  topup: 'card',
  payment: 'basket',
  refund: 'arrow-undo',
  adjust: 'shield-checkmark',
  errand_settle: 'bicycle',
  settlement: 'receipt',
  deposit: 'cash',
  payout: 'cash',
};

type StatementRowProps = { entry: StatementEntry; previous?: StatementEntry; onOpenOrder(orderId: string): void };

export function StatementRow({ entry, previous, onOpenOrder }: StatementRowProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const { order_id: orderId, vendor } = entry;
  const orderLabel = orderId ? t('orders.number', { number: entry.order_number }) : undefined;
  return (
    <HistoryRow
      createdAt={entry.created_at}
      previousCreatedAt={previous?.created_at}
      icon={ICONS[entry.kind]}
      title={t(`wallet.kinds.${entry.kind}`)}
      detail={vendor && entry.kind !== 'settlement' ? pickName(vendor) : orderLabel}
      amountText={formatMoney(entry.amount, true)}
      isCredit={Number(entry.amount) > 0}
      onPress={orderId ? () => onOpenOrder(orderId) : undefined}
    />
  );
}
