import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/lib/account/profile';
import { getPointsBalanceOptions, listPointsTransactionsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { formatNumber, isolateLeftToRight, useFormatter } from '@/lib/i18n/format';
import { openOrder } from '@/lib/orders/presentation';

import { HistoryRow } from './HistoryRow';

const ICONS = { earned: 'gift', redeemed: 'pricetag', returned: 'arrow-undo' } as const;

export function PointsScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const profile = useProfile();
  const { data: balance, refetch: refetchBalance } = useQuery(getPointsBalanceOptions());
  const transactionsQuery = useInfiniteQuery({ ...listPointsTransactionsInfiniteOptions(), ...CURSOR_PAGINATION });
  return (
    <Screen header={<Header title={t('wallet.points.title')} />}>
      <PagedList
        query={transactionsQuery}
        onRefresh={refetchBalance}
        header={
          <>
            <FigureCard
              label={t('wallet.points.balance')}
              figure={t('units.points', { count: balance?.points ?? profile?.points ?? 0 })}
              detail={balance && t('wallet.points.value', { amount: formatMoney(balance.value) })}
              illustration="coin"
            />
            <RowGroup>
              <Row icon="gift" title={t('wallet.points.earnRule')} subtitle={t('wallet.points.earnHint')} />
              <Row icon="pricetag" title={t('wallet.points.redeemRule')} subtitle={t('wallet.points.redeemHint')} />
            </RowGroup>
          </>
        }
        empty={
          <EmptyState
            illustration="gift"
            title={t('wallet.points.emptyTitle')}
            message={t('wallet.points.emptyMessage')}
          >
            <Button title={t('orders.startOrdering')} onPress={() => router.dismissTo('/')} />
          </EmptyState>
        }
        renderItem={({ created_at, delta, reason, order_id: orderId }, index, transactions) => (
          <HistoryRow
            createdAt={created_at}
            previousCreatedAt={transactions[index - 1]?.created_at}
            icon={ICONS[reason]}
            title={t(`wallet.points.reasons.${reason}`)}
            amountText={isolateLeftToRight(`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`)}
            isCredit={delta > 0}
            onPress={() => openOrder(orderId)}
          />
        )}
      />
    </Screen>
  );
}
