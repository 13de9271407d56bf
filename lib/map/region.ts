import type { Coordinates } from '@/lib/services/map';

/** A rectangle of the map. The spans are in degrees. */
export type Region = Coordinates & { latSpan: number; lngSpan: number };

export const CAIRO_CENTER: Coordinates = { lat: 30.0444, lng: 31.2357 };

const STREET_LEVEL_SPAN = 0.005;
/** Leaves room around the outermost points for their markers and for controls that float over the map. */
const MARGIN_FACTOR = 1.8;

function measureAxis(values: number[]): { middle: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, STREET_LEVEL_SPAN) };
}

/** Returns the region that shows all `points`, or central Cairo when there are none. */
export function calculateRegion(points: Coordinates[]): Region {
  if (points.length === 0) return calculateRegion([CAIRO_CENTER]);
  const lat = measureAxis(points.map((point) => point.lat));
  const lng = measureAxis(points.map((point) => point.lng));
  return { lat: lat.middle, lng: lng.middle, latSpan: lat.span, lngSpan: lng.span };
}

export function isSamePoint(first: Coordinates, second: Coordinates | undefined): boolean {
  return first.lat === second?.lat && first.lng === second.lng;
}
