import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin } from '@/components/map/MapPin';
import { IconButton } from '@/components/ui/Button';
import type { CustomerOrder } from '@/lib/api/generated';
import { getOrderIllustration, VEHICLE_ILLUSTRATIONS } from '@/lib/orders/presentation';
import { useOrderTracking } from '@/lib/orders/queries';
import { useServices } from '@/lib/services';
import type { MapMarker } from '@/lib/services/map';

import { MapFrame, useMapTopInset } from './MapFrame';

/** The map takes gestures only when expanded, so that a drag over it otherwise scrolls the screen. */
export function TrackingMap({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const pickup = order.pickup && {
    id: 'pickup',
    position: order.pickup,
    label: t('orders.tracking.pickupMarker'),
    content: <MapPin illustration={getOrderIllustration(order)} />,
  };
  const dropoff = {
    id: 'dropoff',
    position: order.dropoff,
    label: t('orders.tracking.dropoffMarker'),
    content: <MapPin icon={order.type === 'parcel' ? 'location' : 'home'} />,
  };
  const captain = {
    id: 'captain',
    label: t('orders.tracking.captainMarker'),
    content: <MapPin illustration={VEHICLE_ILLUSTRATIONS[order.captain?.vehicle ?? 'motorcycle']} tone="brand" />,
  };
  const expandButton = (
    <IconButton
      icon={isExpanded ? 'contract' : 'expand'}
      label={t(isExpanded ? 'orders.tracking.shrinkMap' : 'orders.tracking.expandMap')}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );

  return (
    <MapFrame isExpanded={isExpanded} action={expandButton}>
      <LiveMap
        orderId={order.id}
        stops={pickup ? [pickup, dropoff] : [dropoff]}
        captain={captain}
        isInteractive={isExpanded}
      />
    </MapFrame>
  );
}

type LiveMapProps = {
  orderId: string;
  stops: MapMarker[];
  captain: Omit<MapMarker, 'position'>;
  isInteractive: boolean;
};

/** Re-renders on every position, so the pins and buttons are created outside it. */
function LiveMap({ orderId, stops, captain, isInteractive }: LiveMapProps) {
  const { MapView } = useServices().map;
  const topInset = useMapTopInset();
  const position = useOrderTracking(orderId, 'position');
  const route = useOrderTracking(orderId, 'route');
  const markers = position ? [...stops, { ...captain, position }] : stops;
  // Following the captain would undo the user's own zoom on every position.
  const focus = (isInteractive ? stops : markers).map((marker) => marker.position);
  return <MapView focus={focus} markers={markers} route={route} topInset={topInset} isInteractive={isInteractive} />;
}
