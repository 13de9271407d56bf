import { useTranslation } from 'react-i18next';

import { MapPin } from '@/components/map/MapPin';
import type { CaptainState } from '@/lib/api/generated';
import { hasLeftPickup } from '@/lib/captain/jobStage';
import { getOrderIllustration } from '@/lib/orders/presentation';
import { useServices } from '@/lib/services';
import type { Coordinates, MapMarker } from '@/lib/services/map';

const TOP_MARGIN_FRACTION = 0.45;
const BOTTOM_MARGIN_FRACTION = 0.2;

export function CaptainMap({ state }: { state: CaptainState | undefined }) {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const trip = state?.job ?? state?.offer;
  const markers: MapMarker[] = [];

  if (trip?.pickup && !(state?.job && hasLeftPickup(state.job))) {
    const content = <MapPin illustration={getOrderIllustration(trip)} />;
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

  const focus = addMargins(markers.map((marker) => marker.position));
  return <MapView focus={focus} markers={markers} route={state?.route} />;
}

/** Keeps the markers clear of the pills above and of the panel, which overlaps the map. */
function addMargins(points: Coordinates[]): Coordinates[] {
  const [firstPoint] = points;
  if (!firstPoint) return points;
  const latitudes = points.map(({ lat }) => lat);
  const [north, south] = [Math.max(...latitudes), Math.min(...latitudes)];
  const span = north - south;
  const margins = [north + span * TOP_MARGIN_FRACTION, south - span * BOTTOM_MARGIN_FRACTION];
  return [...points, ...margins.map((lat) => ({ lat, lng: firstPoint.lng }))];
}
