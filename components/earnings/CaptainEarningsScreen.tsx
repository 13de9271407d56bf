import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { HistoryRow } from '@/components/wallet/HistoryRow';
import { getCaptainEarningsOptions, listJobEarningsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';

import { EarningsSkeleton, EarningsSummary } from './EarningsSummary';

export function CaptainEarningsScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const earningsQuery = useQuery(getCaptainEarningsOptions());
  const jobsQuery = useInfiniteQuery({ ...listJobEarningsInfiniteOptions(), ...CURSOR_PAGINATION });
  return (
    <Screen header={<Header isTabRoot title={t('tabs.earnings')} />}>
      <PagedList
        query={jobsQuery}
        onRefresh={earningsQuery.refetch}
        header={jobsQuery.data && <EarningsSummary query={earningsQuery} />}
        skeleton={<EarningsSkeleton />}
        empty={
          <EmptyState illustration="scooter" title={t('earnings.noJobsTitle')} message={t('earnings.noJobsMessage')} />
        }
        renderItem={(job, index, jobs) => (
          <HistoryRow
            createdAt={job.created_at}
            previousCreatedAt={jobs[index - 1]?.created_at}
            icon="bicycle"
            title={t('orders.number', { number: job.number })}
            detail={
              Number(job.cash_due)
                ? t('earnings.cashCollected', { amount: formatMoney(job.cash_due) })
                : t('earnings.prepaid')
            }
            amountText={formatMoney(job.captain_earning, true)}
            isCredit
          />
        )}
      />
    </Screen>
  );
}
