import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/pharmacy/RequestCard';
import { Badge } from '@/components/ui/Badge';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useFormatter } from '@/lib/i18n/format';
import { useRequestInboxQuery } from '@/lib/pharmacy/staffQueries';
import { joinParts } from '@/lib/text';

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
  const query = useRequestInboxQuery(filter);

  return (
    <Screen header={<Header isTabRoot title={t('pharmacyStaff.inboxTitle')} />}>
      <PagedList
        query={query}
        skeleton={<ListSkeleton pictureSize={64} />}
        header={
          <ChoiceChips
            layout="scroll"
            options={FILTERS}
            value={filter}
            getLabel={(name) => t(`pharmacyStaff.filters.${name}.label`)}
            onChange={setFilter}
          />
        }
        renderItem={(request) => (
          <RequestCard
            subject={request.subject}
            details={joinParts(
              pickText(request.district_ar, request.district_en),
              isOpen ? formatDistance(request.distance_km) : formatDayAndTime(request.created_at),
            )}
            badge={<Badge tone={STATUS_TONES[request.status]} label={t(`pharmacyStaff.statuses.${request.status}`)} />}
            deadline={isOpen ? request.expires_at : undefined}
            onPress={() => router.push(`/staff/prescriptions/${request.id}`)}
          />
        )}
        empty={
          <EmptyState
            illustration="memo"
            title={t(`pharmacyStaff.filters.${filter}.emptyTitle`)}
            message={t(`pharmacyStaff.filters.${filter}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
