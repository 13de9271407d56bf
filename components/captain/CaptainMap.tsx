import { useTranslation } from 'react-i18next';

import { MapPin } from '@/components/map/MapPin';
import type { CaptainState } from '@/lib/api/generated';
import { getJobIllustration } from '@/lib/captain/jobLabels';
import { hasLeftPickup } from '@/lib/captain/jobStage';
import { useServices } from '@/lib/services';
import type { MapMarker } from '@/lib/services/map';

export function CaptainMap({ state }: { state: CaptainState | undefined }) {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const trip = state?.job ?? state?.offer;
  const markers: MapMarker[] = [];

  if (trip?.pickup && !(state?.job && hasLeftPickup(state.job))) {
    const content = <MapPin illustration={getJobIllustration(trip)} />;
    markers.push({ id: 'pickup', position: trip.pickup, label: t('captain.pickup'), content });
  }
  if (trip) {
    const content = <MapPin icon="home" />;
    markers.push({ id: 'dropoff', position: trip.dropoff, label: t('captain.dropoff'), content });
  }
  if (state?.position) {
    const content = <MapPin illustration="scooter" tone="brand" />;
    markers.push({ id: 'captain', position: state.position, label: t('captain.yourPosition'), content });
  }

  return <MapView focus={markers.map((marker) => marker.position)} markers={markers} route={state?.route} />;
}
