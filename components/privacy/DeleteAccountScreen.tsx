import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Picture } from '@/components/ui/Illustration';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { RowsSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { checkAccountDeletionOptions } from '@/lib/api/queries';

import { DeleteAccountButton } from './DeleteAccountButton';
import { DeletionBlockers } from './DeletionBlockers';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const checkQuery = useQuery({ ...checkAccountDeletionOptions(), staleTime: 0 });
  return (
    <ScrollScreen
      header={<Header title={t('account.deleteAccount')} />}
      footer={checkQuery.data && <DeleteAccountButton check={checkQuery.data} />}
      onRefresh={checkQuery.refetch}
    >
      <QueryContent query={checkQuery} skeleton={<DeletionSkeleton />}>
        {(check) => (
          <>
            <Introduction isBlocked={check.blockers.length > 0} />
            <DeletionBlockers blockers={check.blockers} />
            <DeletionEffects check={check} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

function Introduction({ isBlocked }: { isBlocked: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 pb-1">
      <Picture illustration={isBlocked ? 'hourglass' : 'warning'} size={80} fill="cream" radius={radii.card} />
      <Text role="heading" variant="title" align="center">
        {t(isBlocked ? 'privacy.blockedTitle' : 'privacy.title')}
      </Text>
      <Text color="ink-soft" align="center">
        {t(isBlocked ? 'privacy.blockedMessage' : 'privacy.message')}
      </Text>
    </View>
  );
}

function DeletionSkeleton() {
  return (
    <>
      <View className="items-center gap-4 pb-4">
        <Skeleton height={80} width={80} radius={radii.card} />
        <Skeleton height={20} width="50%" />
        <Skeleton height={14} width="80%" />
      </View>
      <RowsSkeleton rowCount={3} />
    </>
  );
}
