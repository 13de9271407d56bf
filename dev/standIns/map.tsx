import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { calculateRegion } from '@/lib/map/region';
import type { Coordinates, MapService, MapViewProps } from '@/lib/services/map';

import { createProjection, MapDrawing, type Projection, type Size } from './mapDrawing';

type Drag = { startX: number; startY: number; projection: Projection };

const INITIAL_SIZE: Size = { width: 390, height: 400 };
const MARKER_BOX_SIZE = 56;

/** A drawn map that can be dragged. Each marker is an image named by its `label`. */
function MapView({ focus, markers = [], route = [], onCenterChange, isInteractive = true, topInset }: MapViewProps) {
  const [size, setSize] = useState(INITIAL_SIZE);
  const [drag, setDrag] = useState<Drag>();
  const [draggedCenter, setDraggedCenter] = useState<Coordinates>();
  const region = calculateRegion(focus);
  const regionKey = JSON.stringify(region);
  const [shownRegionKey, setShownRegionKey] = useState(regionKey);
  if (regionKey !== shownRegionKey) {
    setShownRegionKey(regionKey);
    setDraggedCenter(undefined);
  }
  const projection = createProjection({ ...region, ...draggedCenter }, size, topInset);

  function moveCenter({ nativeEvent }: GestureResponderEvent): void {
    if (!drag) return;
    setDraggedCenter(
      drag.projection.getDraggedCenter(nativeEvent.pageX - drag.startX, nativeEvent.pageY - drag.startY),
    );
  }

  return (
    <View
      testID="map"
      className="flex-1 select-none overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setSize(layout)}
      onStartShouldSetResponder={() => isInteractive}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) =>
        setDrag({ startX: nativeEvent.pageX, startY: nativeEvent.pageY, projection })
      }
      onResponderMove={moveCenter}
      onResponderRelease={() => draggedCenter && onCenterChange?.(draggedCenter)}
    >
      <MapDrawing projection={projection} route={route} />
      {markers.map(({ id, position, label, content }) => {
        const { x, y } = projection.toPixel(position);
        return (
          <View
            key={id}
            accessible
            role="img"
            aria-label={label}
            className="absolute items-center justify-center"
            style={{
              left: x - MARKER_BOX_SIZE / 2,
              top: y - MARKER_BOX_SIZE / 2,
              width: MARKER_BOX_SIZE,
              height: MARKER_BOX_SIZE,
            }}
          >
            {content}
          </View>
        );
      })}
    </View>
  );
}

export const map: MapService = { MapView };
