import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/pharmacy/RequestCard';
import { Badge } from '@/components/ui/Badge';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { listStaffPrescriptionRequestsInfiniteOptions } from '@/lib/api/queries';
import { CURSOR_PAGINATION, POLL_INTERVAL_MS } from '@/lib/api/queryClient';
import { useFormatter } from '@/lib/i18n/format';

const FILTERS = ['open', 'past'] as const;
const STATUS_TONES = {
  new: 'brand',
  offered: 'success',
  accepted: 'success',
  declined: 'neutral',
  closed: 'neutral',
} as const;

export function RequestInboxScreen() {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDistance, pickText } = useFormatter();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const isOpen = filter === 'open';
  const query = useInfiniteQuery({
    ...listStaffPrescriptionRequestsInfiniteOptions({
      path: { vendor_id: useCurrentVendor().id },
      query: { is_open: isOpen },
    }),
    ...CURSOR_PAGINATION,
    refetchInterval: isOpen && POLL_INTERVAL_MS,
  });
  return (
    <Screen header={<Header isTabRoot title={t('pharmacy.staff.inboxTitle')} />}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton pictureSize={64} />}
        header={
          <ChipRow>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`pharmacy.staff.filters.${name}.label`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        }
        renderItem={(request) => (
          <RequestCard
            subject={request.subject}
            details={[
              pickText(request.district_ar, request.district_en),
              isOpen ? formatDistance(request.distance_km) : formatDayAndTime(request.created_at),
            ]
              .filter(Boolean)
              .join(' · ')}
            badge={<Badge tone={STATUS_TONES[request.status]} label={t(`pharmacy.staff.statuses.${request.status}`)} />}
            deadline={isOpen ? request.expires_at : undefined}
            onPress={() => router.push(`/staff/prescriptions/${request.id}`)}
          />
        )}
        empty={
          <EmptyState
            illustration="memo"
            title={t(`pharmacy.staff.filters.${filter}.emptyTitle`)}
            message={t(`pharmacy.staff.filters.${filter}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
