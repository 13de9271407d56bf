import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/constants/theme';
import type { CardPaymentOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { openPaymentScreen, useCardPayment } from '@/lib/payments/cardPayment';

import { UnpaidOrderCard } from './UnpaidOrderCard';

const ILLUSTRATIONS = { pending: 'card', paid: 'party', declined: 'warning', timed_out: 'hourglass' } as const;

export function PaymentScreen() {
  const { t } = useTranslation();
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const { query, openGatewayPage, isGatewayPageOpen } = useCardPayment(paymentId);
  return (
    <ScrollScreen header={<Header title={t('wallet.payment.title')} />} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<PaymentSkeleton />}>
        {(payment) => (
          <PaymentResult payment={payment} isGatewayPageOpen={isGatewayPageOpen} onOpenPage={openGatewayPage} />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function PaymentSkeleton() {
  return (
    <SkeletonGroup className="items-center gap-5 py-10">
      <Skeleton height={120} width={120} radius={60} />
      <Skeleton height={22} width="55%" />
      <Skeleton height={14} width="75%" />
      <Skeleton height={sizes.button} width="60%" radius={radii.sheet} />
    </SkeletonGroup>
  );
}

type PaymentResultProps = { payment: CardPaymentOut; isGatewayPageOpen: boolean; onOpenPage(): void };

function PaymentResult({ payment, isGatewayPageOpen, onOpenPage }: PaymentResultProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { order_id: orderId, order_deadline_at: deadline } = payment;
  const status = payment.status === 'void' ? 'declined' : payment.status;

  function leaveScreen(): void {
    router.dismissTo(orderId ? { pathname: '/orders/[orderId]', params: { orderId } } : '/wallet');
  }

  return (
    <>
      <EmptyState
        illustration={ILLUSTRATIONS[status]}
        title={t(`wallet.payment.${status}.title`)}
        message={t(`wallet.payment.${status}.message`, { amount: formatMoney(payment.amount) })}
      >
        {status === 'pending' && !orderId && (
          <Button title={t('wallet.payment.openPage')} isLoading={isGatewayPageOpen} onPress={onOpenPage} />
        )}
        {!deadline && (
          <Button
            variant={status === 'pending' && !orderId ? 'text' : 'primary'}
            title={t(orderId ? 'wallet.payment.viewOrder' : 'wallet.payment.backToWallet')}
            onPress={leaveScreen}
          />
        )}
      </EmptyState>
      {orderId && deadline && (
        <UnpaidOrderCard
          orderId={orderId}
          deadline={deadline}
          onPaymentStarted={(startedId) =>
            startedId === payment.id ? onOpenPage() : openPaymentScreen(startedId, router.replace)
          }
          onSwitchedToCash={leaveScreen}
        />
      )}
    </>
  );
}
