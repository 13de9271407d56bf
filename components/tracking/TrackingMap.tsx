import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPin } from '@/components/map/MapPin';
import { IconButton } from '@/components/ui/Button';
import { BackButton } from '@/components/ui/Header';
import type { CustomerOrder } from '@/lib/api/generated';
import { getOrderIllustration } from '@/lib/orders/presentation';
import { useOrderTracking } from '@/lib/orders/queries';
import { useServices } from '@/lib/services';
import type { MapMarker } from '@/lib/services/map';

const HEIGHT_FRACTION = 0.42;
const EXPANDED_HEIGHT_FRACTION = 0.8;

/** The map takes gestures only when expanded, so that a drag over it otherwise scrolls the screen. */
export function TrackingMap({ order }: { order: CustomerOrder }) {
  const { t } = useTranslation();
  const { MapView } = useServices().map;
  const tracking = useOrderTracking(order.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useWindowDimensions().height * (isExpanded ? EXPANDED_HEIGHT_FRACTION : HEIGHT_FRACTION);
  const insets = useSafeAreaInsets();

  const markers: MapMarker[] = [];
  if (order.pickup) {
    const content = <MapPin illustration={getOrderIllustration(order)} />;
    markers.push({ id: 'pickup', position: order.pickup, label: t('orders.tracking.pickupMarker'), content });
  }
  const dropoffPin = <MapPin icon={order.type === 'parcel' ? 'flag' : 'home'} />;
  markers.push({
    id: 'dropoff',
    position: order.dropoff,
    label: t('orders.tracking.dropoffMarker'),
    content: dropoffPin,
  });
  const stops = markers.map(({ position }) => position);
  if (tracking?.position) {
    const content = <MapPin illustration="scooter" tone="brand" />;
    markers.push({ id: 'captain', position: tracking.position, label: t('orders.tracking.captainMarker'), content });
  }

  return (
    <View style={{ height }}>
      <MapView
        // Following the captain would undo the user's own zoom on every position.
        focus={isExpanded ? stops : markers.map(({ position }) => position)}
        markers={markers}
        route={tracking?.route}
        isInteractive={isExpanded}
      />
      <View className="absolute start-gutter" style={{ top: insets.top + 12 }}>
        <BackButton />
      </View>
      <View className="absolute end-gutter" style={{ top: insets.top + 12 }}>
        <IconButton
          icon={isExpanded ? 'contract' : 'expand'}
          label={t(isExpanded ? 'orders.tracking.shrinkMap' : 'orders.tracking.expandMap')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <View className="absolute inset-x-0 -bottom-px h-6 items-center rounded-t-sheet bg-background pt-2.5">
        <View className="h-1 w-10 rounded-full bg-muted-on-dark" />
      </View>
    </View>
  );
}
