import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StatementRow } from '@/components/wallet/StatementRow';
import { useVendorPath } from '@/lib/account/staffVendor';
import { getVendorEarningsOptions, listVendorStatementInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';

import { EarningsSkeleton, EarningsSummary } from './EarningsSummary';

export function SalesScreen() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const earningsQuery = useQuery(getVendorEarningsOptions({ path }));
  const statementQuery = useInfiniteQuery({ ...listVendorStatementInfiniteOptions({ path }), ...CURSOR_PAGINATION });
  return (
    <Screen header={<Header isTabRoot title={t('tabs.sales')} />}>
      <PagedList
        query={statementQuery}
        onRefresh={earningsQuery.refetch}
        header={statementQuery.data && <EarningsSummary query={earningsQuery} />}
        skeleton={<EarningsSkeleton />}
        empty={
          <EmptyState illustration="chart" title={t('earnings.noSalesTitle')} message={t('earnings.noSalesMessage')} />
        }
        renderItem={(entry, index, entries) => (
          <StatementRow
            entry={entry}
            previous={entries[index - 1]}
            onOpenOrder={(orderId) => router.push({ pathname: '/staff/orders/[orderId]', params: { orderId } })}
          />
        )}
      />
    </Screen>
  );
}
