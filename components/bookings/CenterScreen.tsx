import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import type { BookingKind, MedicalCenterDetail, Specialty } from '@/lib/api/generated';
import { getMedicalCenterOptions } from '@/lib/api/queries';
import { joinParts } from '@/lib/text';

import { CenterContactCard } from './CenterContactCard';
import { ServiceSections } from './ServiceSections';

type ServiceFilters = { kind?: BookingKind; specialty?: Specialty };

export function CenterScreen() {
  const { t } = useTranslation();
  const { vendorId, ...filters } = useLocalSearchParams<{ vendorId: string } & ServiceFilters>();
  const query = useQuery(getMedicalCenterOptions({ path: { vendor_id: vendorId } }));
  return (
    <ScrollScreen header={<Header title={t('bookings.directory.title')} />} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {(center) => (
          <>
            <CenterContactCard center={center} hasDirections />
            {center.is_paused && <Notice tone="danger" message={t('errors.bookings_paused')} />}
            <CenterServices center={center} {...filters} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

/** Starts with the services that match the filters of the previous screen. */
function CenterServices({ center, kind, specialty }: { center: MedicalCenterDetail } & ServiceFilters) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const matches = center.services.filter(
    (service) => (!kind || service.kind === kind) && (!specialty || service.specialty === specialty),
  );
  const canFilter = matches.length > 0 && matches.length < center.services.length;
  const filterLabels = [kind && t(`bookings.kinds.${kind}`), specialty && t(`bookings.specialties.${specialty}`)];

  if (center.services.length === 0) {
    return (
      <EmptyState
        illustration="stethoscope"
        title={t('bookings.center.emptyTitle')}
        message={t('bookings.center.emptyMessage')}
      />
    );
  }
  return (
    <>
      {canFilter && (
        <ChipRow>
          <Chip label={joinParts(...filterLabels)} isSelected={!showsAll} onPress={() => setShowsAll(false)} />
          <Chip label={t('bookings.directory.all')} isSelected={showsAll} onPress={() => setShowsAll(true)} />
        </ChipRow>
      )}
      <ServiceSections
        services={canFilter && !showsAll ? matches : center.services}
        trailing={<Badge tone="brand" label={t('bookings.center.book')} />}
        isDisabled={center.is_paused}
        onPress={(service) => router.push(`/medical/${center.id}/book?serviceId=${service.id}`)}
      />
    </>
  );
}
