import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/lib/i18n/format';

type CashNoticeProps = {
  amount: string;
  banknote?: number | null;
  isFromSender?: boolean;
  /** An errand's amount until its receipt is accepted. */
  isEstimate?: boolean;
};

export function CashNotice({ amount, banknote, isFromSender, isEstimate }: CashNoticeProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (isEstimate && Number(amount) > 0) {
    return <Notice icon="cash-outline" message={t('captain.collectEstimate', { amount: formatMoney(amount) })} />;
  }
  if (isEstimate) return <Notice tone="success" icon="checkmark-circle" message={t('captain.budgetPrepaid')} />;
  if (Number(amount) === 0) return <Notice tone="success" icon="checkmark-circle" message={t('captain.prepaid')} />;

  const lines = [t(isFromSender ? 'captain.collectFromSender' : 'captain.collect', { amount: formatMoney(amount) })];
  if (banknote && banknote > Number(amount)) {
    const change = (banknote - Number(amount)).toFixed(2);
    lines.push(t('captain.change', { banknote: formatMoney(banknote), change: formatMoney(change) }));
  }
  return <Notice icon="cash-outline" message={lines.join('\n')} />;
}
