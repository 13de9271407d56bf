import { type ComponentType, createContext, type ReactNode } from 'react';

export type Coordinates = { lat: number; lng: number };

export type MapMarker = {
  id: string;
  position: Coordinates;
  label: string;
  /** Drawn centred on `position`. A change of `position` is animated. */
  content: ReactNode;
};

/** Android draws a marker's content into a bitmap at layout. Content that appears later calls this to be drawn again. */
export const RedrawMarkerContext = createContext<(() => void) | undefined>(undefined);

export type MapViewProps = {
  /** The camera fits these points, and moves again when their values change. One point is shown at street level. */
  focus: Coordinates[];
  markers?: MapMarker[];
  route?: Coordinates[];
  /** Called with the centre after the user has moved the map. Passing it back as `focus` keeps the user's zoom. */
  onCenterChange?: (center: Coordinates) => void;
  isInteractive?: boolean;
  /** The height that controls cover at the top. The camera fits `focus` below it. */
  topInset?: number;
};

/** `MapView` fills its parent. */
export type MapService = { MapView: ComponentType<MapViewProps> };
