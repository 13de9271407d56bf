import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { CoverScreen } from '@/components/ui/CoverScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { BookingKind, MedicalCenterDetail, Specialty } from '@/lib/api/generated';
import { getMedicalCenterOptions } from '@/lib/api/queries';
import { callPhone, openDirections } from '@/lib/externalApps';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

import { CenterPicture } from './CenterPicture';
import { ServiceSections } from './ServiceSections';

const COVER_HEIGHT = 164;

type ServiceFilters = { kind?: BookingKind; specialty?: Specialty };

export function CenterScreen() {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const { vendorId, ...filters } = useLocalSearchParams<{ vendorId: string } & ServiceFilters>();
  const query = useQuery(getMedicalCenterOptions({ path: { vendor_id: vendorId } }));
  const center = query.data;
  if (!center) {
    const skeleton = <DetailSkeleton top="photo" rowCount={5} />;
    return <PlaceholderScreen title={t('bookings.directory.title')} query={query} skeleton={skeleton} />;
  }

  return (
    <CoverScreen
      title={pickName(center)}
      coverHeight={COVER_HEIGHT}
      renderCover={(height) => <CenterPicture center={center} size={height} isFullWidth radius={0} />}
      onRefresh={query.refetch}
    >
      <View className="-mt-3 flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="title">
            {pickName(center)}
          </Text>
          <Text variant="caption" color="muted">
            {center.address_text}
          </Text>
        </View>
        <IconButton icon="call" label={t('common.call')} onPress={() => callPhone(center.phone)} />
        <IconButton icon="navigate" label={t('common.directions')} onPress={() => openDirections(center)} />
      </View>
      {center.is_paused && <Notice tone="danger" message={t('errors.bookings_paused')} />}
      <CenterServices center={center} {...filters} />
    </CoverScreen>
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
