import * as Location from 'expo-location';

import { location } from '@/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 30.06, longitude: 31.22 } })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
}));

test('the permission is requested for use in the foreground', async () => {
  await location.permission.request();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the current position is returned as lat and lng', async () => {
  expect(await location.getCurrentPosition()).toEqual({ lat: 30.06, lng: 31.22 });
});
