import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { captainLocation } from '@/adapters/captainLocation';
import { reportPosition } from '@/lib/captain/positionReports';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('@/adapters/localNotifications', () => ({ localNotifications: {} }));
jest.mock('@/lib/captain/positionReports', () => ({ POSITION_INTERVAL_MS: 10_000, reportPosition: jest.fn() }));

const [taskName, runTask] = (TaskManager.defineTask as jest.Mock).mock.calls[0];

function emitLocation(heading = 90): Promise<void> {
  return runTask({ data: { locations: [{ coords: { latitude: 30, longitude: 31, heading } }] }, error: null });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(reportPosition).mockClear();
});

afterEach(async () => {
  await captainLocation.stop();
  jest.useRealTimers();
});

test('updates run in a foreground service every 10 s, with no minimum distance', async () => {
  await captainLocation.start();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      timeInterval: 10_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ notificationTitle: 'إنت متصل' }),
    }),
  );
});

test('the task reports without start, and omits an unknown heading', async () => {
  await emitLocation(-1);

  expect(reportPosition).toHaveBeenCalledWith(expect.anything(), { lat: 30, lng: 31, heading: null });
});

test('a location each second is reported twice in 15 s', async () => {
  for (let second = 0; second < 15; second++) {
    await emitLocation();
    jest.advanceTimersByTime(1000);
  }

  expect(reportPosition).toHaveBeenCalledTimes(2);
});

test('iOS repeats a stationary position for 3 minutes; Android leaves that to the system', async () => {
  await captainLocation.start();
  await emitLocation();

  await jest.advanceTimersByTimeAsync(180_000);

  expect(reportPosition).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 21 : 1);
});

test('a position is not repeated after a location error', async () => {
  await captainLocation.start();
  await emitLocation();

  await runTask({ data: null, error: { code: 1, message: 'denied' } });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(reportPosition).toHaveBeenCalledTimes(1);
});

test('start rejects when location services are off', async () => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValueOnce(false);

  await expect(captainLocation.start()).rejects.toThrow('Location services are disabled');
});
