import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FigureCard } from '@/components/ui/FigureCard';
import { QueryContent, type QueryState } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import type { Earnings } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { WeekChart } from './WeekChart';

/** Today, the last seven days and the balance with Sabat, for a captain or a vendor. */
export function EarningsSummary({ query }: { query: QueryState<Earnings> }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  return (
    <QueryContent query={query} skeleton={<EarningsSkeleton />}>
      {(earnings) => (
        <>
          <FigureCard
            label={t('earnings.today')}
            figure={formatMoney(earnings.today.amount)}
            detail={t('earnings.orders', { count: earnings.today.order_count })}
            illustration="coin"
          />
          <WeekChart earnings={earnings} />
          <BalanceRow balance={Number(earnings.balance)} />
        </>
      )}
    </QueryContent>
  );
}

export function EarningsSkeleton() {
  return (
    <SkeletonGroup>
      <Card isDark className="gap-5 p-5">
        <Skeleton height={14} width="30%" color="ink-soft" />
        <Skeleton height={42} width="55%" color="ink-soft" />
        <Skeleton height={14} width="25%" color="ink-soft" />
      </Card>
      <Card className="gap-8">
        <Skeleton height={20} width="40%" />
        <View className="flex-row items-end justify-around">
          {[48, 80, 64, 112, 72, 96, 56].map((height) => (
            <Skeleton key={height} height={height} width={24} radius={8} />
          ))}
        </View>
      </Card>
      <Skeleton height={64} radius={radii.row} />
    </SkeletonGroup>
  );
}

function BalanceRow({ balance }: { balance: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const balanceKind = balance < 0 ? 'owed' : 'due';
  return (
    <Row
      icon="cash"
      title={t(`earnings.${balanceKind}.title`)}
      subtitle={t(`earnings.${balanceKind}.hint`)}
      trailing={<Text variant="section">{formatMoney(Math.abs(balance))}</Text>}
    />
  );
}
