import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CountdownRing } from '@/components/ui/CountdownRing';
import { Text } from '@/components/ui/Text';
import { startCardPaymentMutation, switchToCashMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { openPaymentScreen } from '@/lib/payments/cardPayment';

const PAYMENT_TIMEOUT_SECONDS = 600;

type UnpaidOrderCardProps = {
  orderId: string;
  deadline: string;
  onPaymentStarted?(paymentId: string): void;
  onSwitchedToCash?(): void;
};

/** The countdown of an order that waits for a card, with the choice to try the card or to pay cash. */
export function UnpaidOrderCard({
  orderId,
  deadline,
  onPaymentStarted = openPaymentScreen,
  onSwitchedToCash,
}: UnpaidOrderCardProps) {
  const { t } = useTranslation();
  const path = { order_id: orderId };
  const cardPayment = useApiMutation({
    ...startCardPaymentMutation(),
    invalidates: ['orders'],
    onSuccess: ({ id }) => onPaymentStarted(id),
  });
  const cashSwitch = useApiMutation({
    ...switchToCashMutation(),
    invalidates: ['orders', 'payments'],
    onSuccess: () => onSwitchedToCash?.(),
  });
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="section">{t('wallet.payment.unpaidTitle')}</Text>
          <Text variant="caption" color="muted">
            {t('wallet.payment.unpaidMessage')}
          </Text>
        </View>
        <CountdownRing deadline={deadline} totalSeconds={PAYMENT_TIMEOUT_SECONDS} />
      </View>
      <Button
        icon="card"
        title={t('wallet.payment.payByCard')}
        isDisabled={cashSwitch.isPending}
        isLoading={cardPayment.isPending}
        onPress={() => cardPayment.mutate({ path })}
      />
      <Button
        variant="subtle"
        icon="cash"
        title={t('wallet.payment.switchToCash')}
        isDisabled={cardPayment.isPending}
        isLoading={cashSwitch.isPending}
        onPress={() => cashSwitch.mutate({ path })}
      />
    </Card>
  );
}
