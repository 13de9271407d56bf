import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  type Details,
  type LatLng,
  type MapMarker as NativeMarker,
  Marker,
  Polyline,
  type Region as NativeRegion,
} from 'react-native-maps';

import { colors, radii } from '@/constants/theme';
import { calculateRegion, isSamePoint, type Region } from '@/lib/map/region';
import {
  type Coordinates,
  type MapMarker,
  type MapService,
  type MapViewProps,
  RedrawMarkerContext,
} from '@/lib/services/map';

const CAMERA_DURATION_MS = 400;
// Apple Maps rounds a marker animation down to whole seconds.
const MARKER_DURATION_MS = 1000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// A screen's rounded panel covers the bottom edge, where Google and Apple require their logo to stay visible.
// The same padding at the top keeps the camera's centre under `CenterPin`.
const VERTICAL_PADDING = radii.sheet;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lngSpan };
}

function AnimatedMarker({ position: { lat, lng }, label, content }: MapMarker) {
  const markerRef = useRef<NativeMarker>(null);
  // A new `coordinate` would move the marker at once, so the prop follows when the animation has ended.
  const [settledPosition, setSettledPosition] = useState({ lat, lng });

  useEffect(() => {
    if (isSamePoint({ lat, lng }, settledPosition)) return;
    markerRef.current?.animateMarkerToCoordinate(toLatLng({ lat, lng }), MARKER_DURATION_MS);
    const timer = setTimeout(() => setSettledPosition({ lat, lng }), MARKER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lat, lng, settledPosition]);

  return (
    <Marker ref={markerRef} coordinate={toLatLng(settledPosition)} anchor={CENTER_ANCHOR} accessibilityLabel={label}>
      <RedrawMarkerContext value={() => markerRef.current?.redraw()}>{content}</RedrawMarkerContext>
    </Marker>
  );
}

function MapView({
  focus,
  markers = [],
  route = [],
  onCenterChange,
  isInteractive = true,
  topInset = 0,
}: MapViewProps) {
  const mapRef = useRef<NativeMapView>(null);
  const reportedCenterRef = useRef<Coordinates>(undefined);
  // Apple Maps does not set `isGesture`, so a touch since the last camera animation marks a move as the user's.
  const wasTouchedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { lat, lng, latSpan, lngSpan } = calculateRegion(focus);

  useEffect(() => {
    if (!isReady || isSamePoint({ lat, lng }, reportedCenterRef.current)) return;
    wasTouchedRef.current = false;
    reportedCenterRef.current = undefined;
    mapRef.current?.animateToRegion(toNativeRegion({ lat, lng, latSpan, lngSpan }), CAMERA_DURATION_MS);
  }, [isReady, lat, lng, latSpan, lngSpan]);

  function reportCenter({ latitude, longitude }: NativeRegion, { isGesture }: Details): void {
    if (!isGesture && !wasTouchedRef.current) return;
    reportedCenterRef.current = { lat: latitude, lng: longitude };
    onCenterChange?.(reportedCenterRef.current);
  }

  return (
    <View
      style={{ flex: 1, direction: 'ltr', pointerEvents: isInteractive ? 'auto' : 'none' }}
      onTouchStart={() => (wasTouchedRef.current = true)}
    >
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={toNativeRegion({ lat, lng, latSpan, lngSpan })}
        mapPadding={{ top: Math.max(topInset, VERTICAL_PADDING), bottom: VERTICAL_PADDING, left: 0, right: 0 }}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportCenter}
      >
        {route.length > 1 && (
          <Polyline coordinates={route.map(toLatLng)} strokeColor={colors.ink} strokeWidth={5} lineJoin="round" />
        )}
        {markers.map((marker) => (
          <AnimatedMarker key={marker.id} {...marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

export const map: MapService = { MapView };
