import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { BlockOut } from '@/lib/api/generated';
import { deleteBlockMutation, listBlocksInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { BLOCK_TOPICS } from '@/lib/moderation/topics';

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listBlocksInfiniteOptions(), ...CURSOR_PAGINATION });
  return (
    <Screen header={<Header title={t('moderation.blockedPeople')} />}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton pictureSize={40} />}
        renderItem={(block) => <BlockRow key={block.id} block={block} />}
        empty={
          <EmptyState illustration="lock" title={t('moderation.emptyTitle')} message={t('moderation.emptyMessage')} />
        }
      />
    </Screen>
  );
}

function BlockRow({ block }: { block: BlockOut }) {
  const { t } = useTranslation();
  const { pickName, formatDay } = useFormatter();
  const deletion = useApiMutation({ ...deleteBlockMutation(), invalidates: BLOCK_TOPICS });
  return (
    <Row
      icon="person"
      tone="neutral"
      title={pickName(block) || t('rating.reviews.anonymous')}
      subtitle={formatDay(block.created_at)}
      trailing={
        <Button
          isCompact
          variant="subtle"
          title={t('moderation.unblock')}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate({ path: { block_id: block.id } })}
        />
      }
    />
  );
}
