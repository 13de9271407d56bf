import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';
import type { CaptainPosition } from '@/lib/api/generated';
import { POSITION_INTERVAL_MS, reportPosition } from '@/lib/captain/positionReports';
import type { CaptainLocationService } from '@/lib/services/captainLocation';

import { localNotifications } from './localNotifications';

const TASK_NAME = 'captain-location';
// Android's callbacks can arrive slightly early.
const INTERVAL_TOLERANCE_MS = 1000;

let latestPosition: CaptainPosition | undefined;
let reportedAt = 0;
let repeatTimer: ReturnType<typeof setInterval> | undefined;

async function reportPositionIfDue(): Promise<void> {
  if (!latestPosition || Date.now() - reportedAt < POSITION_INTERVAL_MS - INTERVAL_TOLERANCE_MS) return;
  reportedAt = Date.now();
  await reportPosition({ captainLocation, localNotifications }, latestPosition);
}

function toPosition({ coords: { latitude, longitude, heading } }: Location.LocationObject): CaptainPosition {
  // iOS reports an unknown heading as -1.
  return { lat: latitude, lng: longitude, heading: heading !== null && heading >= 0 ? heading : null };
}

// Defined at import, because the system can start the task without mounting the app.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  const location = error ? undefined : data.locations.at(-1);
  latestPosition = location && toPosition(location);
  await reportPositionIfDue();
});

export const captainLocation: CaptainLocationService = {
  async start() {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t('captain.serviceTitle'),
        notificationBody: t('captain.serviceBody'),
        notificationColor: colors.brand,
      },
    });
    // iOS ignores `timeInterval` and can go quiet while stationary, but keeps timers running during location updates.
    if (Platform.OS === 'ios') repeatTimer ??= setInterval(reportPositionIfDue, INTERVAL_TOLERANCE_MS);
  },
  async stop() {
    clearInterval(repeatTimer);
    repeatTimer = undefined;
    latestPosition = undefined;
    reportedAt = 0;
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
  },
};
