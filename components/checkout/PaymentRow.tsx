import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ChoiceRow, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useProfile } from '@/lib/account/profile';
import type { PaymentMethod } from '@/lib/api/generated';
import {
  buildPaymentFields,
  calculateCashAmount,
  calculateShortfall,
  listBanknoteOptions,
  type PaymentChoice,
} from '@/lib/checkout/payment';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

type PaymentRowProps = {
  total: string;
  sheet: Disclosure;
  value: PaymentChoice;
  onChange(choice: PaymentChoice): void;
};

export function PaymentRow({ total, sheet, value, onChange }: PaymentRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const profile = useProfile();
  const balance = profile?.wallet_balance ?? '0';
  const directMethods = profile?.is_card_payment_available ? (['cash', 'card'] as const) : (['cash'] as const);
  const shortfall = value.method === 'wallet' ? calculateShortfall(total, balance) : 0;
  const cashAmount = calculateCashAmount(value, total, balance);
  const { shortfall_method: shortfallMethod, banknote } = buildPaymentFields(value, total, balance);
  const hints: Record<PaymentMethod, string> = {
    cash: t('checkout.cashHint'),
    card: t('checkout.cardHint'),
    wallet: t('checkout.walletHint', { balance: formatMoney(balance) }),
  };
  const details = [
    shortfallMethod &&
      t(`checkout.split.${shortfallMethod}`, { balance: formatMoney(balance), rest: formatMoney(shortfall) }),
    banknote && t('checkout.changeFor', { amount: formatMoney(banknote) }),
  ];

  return (
    <>
      <Row
        icon={value.method}
        title={t(`checkout.methods.${value.method}`)}
        subtitle={joinParts(...details) || hints[value.method]}
        trailing={<Badge tone="brand" label={t('common.change')} />}
        onPress={sheet.open}
      />
      <Sheet
        title={t('checkout.paymentTitle')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          <Button title={t('checkout.done')} isDisabled={shortfall > 0 && !shortfallMethod} onPress={sheet.close} />
        }
      >
        {[...directMethods, 'wallet' as const].map((method) => (
          <ChoiceRow
            key={method}
            icon={method}
            title={t(`checkout.methods.${method}`)}
            subtitle={hints[method]}
            disabled={method === 'wallet' && Number(balance) === 0}
            isSelected={value.method === method}
            onPress={() => onChange({ ...value, method })}
          />
        ))}
        {shortfall > 0 && (
          <FieldFrame label={t('checkout.shortfallQuestion', { amount: formatMoney(shortfall) })}>
            <ChoiceChips
              options={directMethods}
              value={value.shortfallMethod}
              getLabel={(method) => t(`checkout.shortfallMethods.${method}`)}
              onChange={(method) => onChange({ ...value, shortfallMethod: method })}
            />
          </FieldFrame>
        )}
        {cashAmount > 0 && (
          <FieldFrame label={t('checkout.banknoteQuestion')}>
            <ChoiceChips
              layout="wrap"
              options={[null, ...listBanknoteOptions(cashAmount)]}
              value={banknote}
              getLabel={(option) => (option ? formatMoney(option) : t('checkout.exactAmount'))}
              onChange={(option) => onChange({ ...value, banknote: option })}
            />
          </FieldFrame>
        )}
      </Sheet>
    </>
  );
}
