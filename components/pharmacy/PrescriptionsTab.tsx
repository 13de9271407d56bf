import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { PharmacyActions } from '@/components/vendors/PharmacyActions';
import type { PrescriptionRequestOut } from '@/lib/api/generated';
import { listPrescriptionRequestsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';
import { countPendingOffers, isRequestOpen, openRequestForm } from '@/lib/pharmacy/requests';

import { RequestCard } from './RequestCard';

const STATUS_TONES = { open: 'brand', accepted: 'success', expired: 'neutral', cancelled: 'danger' } as const;

export function PrescriptionsTab() {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatter();
  const query = useInfiniteQuery({
    ...listPrescriptionRequestsInfiniteOptions(),
    ...CURSOR_PAGINATION,
    refetchInterval: ({ state }) => (state.data?.pages[0]?.items.some(isRequestOpen) ? POLL_INTERVAL_MS : false),
  });
  return (
    <PagedList
      query={query}
      skeleton={<ListSkeleton pictureSize={64} />}
      header={Boolean(query.data?.pages[0]?.items.length) && <PharmacyActions />}
      renderItem={(request) => (
        <RequestCard
          subject={request}
          details={formatDayAndTime(request.created_at)}
          badge={<StatusBadge request={request} />}
          deadline={isRequestOpen(request) ? request.expires_at : undefined}
          onPress={() => router.push(`/prescriptions/${request.id}`)}
        />
      )}
      empty={
        <EmptyState illustration="memo" title={t('pharmacy.list.emptyTitle')} message={t('pharmacy.list.emptyMessage')}>
          <Button title={t('vendors.pharmacy.upload')} onPress={() => openRequestForm({ kind: 'photo' })} />
          <Button
            variant="secondary"
            title={t('vendors.pharmacy.request')}
            onPress={() => openRequestForm({ kind: 'text' })}
          />
        </EmptyState>
      }
    />
  );
}

function StatusBadge({ request }: { request: PrescriptionRequestOut }) {
  const { t } = useTranslation();
  const { status } = request;
  if (status === 'offered') {
    return <Badge tone="success" label={t('pharmacy.offers.received', { count: countPendingOffers(request) })} />;
  }
  return <Badge tone={STATUS_TONES[status]} label={t(`pharmacy.requestStatuses.${status}`)} />;
}
