import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useProfileQuery } from '@/lib/account/profile';
import { listWalletTransactionsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';
import { openOrder } from '@/lib/orders/presentation';

import { StatementRow } from './StatementRow';
import { TopUpForm } from './TopUpForm';

export function WalletScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: profile, refetch: refetchProfile } = useProfileQuery();
  const transactionsQuery = useInfiniteQuery({ ...listWalletTransactionsInfiniteOptions(), ...CURSOR_PAGINATION });
  const topUpSheet = useDisclosure();
  return (
    <Screen header={<Header title={t('wallet.title')} />}>
      <PagedList
        query={transactionsQuery}
        onRefresh={refetchProfile}
        header={
          <FigureCard
            label={t('wallet.balance')}
            figure={formatMoney(profile?.wallet_balance ?? 0)}
            illustration="purse"
          >
            {profile?.is_card_payment_available && (
              <Button icon="add" title={t('wallet.topUp')} onPress={topUpSheet.open} />
            )}
          </FigureCard>
        }
        empty={<EmptyState illustration="receipt" title={t('wallet.emptyTitle')} message={t('wallet.emptyMessage')} />}
        renderItem={(entry, index, entries) => (
          <StatementRow entry={entry} previous={entries[index - 1]} onOpenOrder={openOrder} />
        )}
      />
      <Sheet title={t('wallet.topUpTitle')} isOpen={topUpSheet.isOpen} onClose={topUpSheet.close}>
        <TopUpForm onStarted={topUpSheet.close} />
      </Sheet>
    </Screen>
  );
}
