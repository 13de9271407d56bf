import * as Location from 'expo-location';

import type { LocationService } from '@/lib/services/location';

import { createPermission } from './permissions';

export const location: LocationService = {
  permission: createPermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
