import type { LocationService } from '@/lib/services/location';
import type { Coordinates } from '@/lib/services/map';

import { createStandInPermission } from './permissions';

declare global {
  /** Set by a test, or in the browser console, to move the stand-in phone. */
  var sabatPosition: Coordinates | undefined;
}

const DOWNTOWN_CAIRO = { lat: 30.0478, lng: 31.2386 };

export const location: LocationService = {
  permission: createStandInPermission('location'),
  getCurrentPosition: async () => globalThis.sabatPosition ?? DOWNTOWN_CAIRO,
};
