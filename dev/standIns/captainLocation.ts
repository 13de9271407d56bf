import { POSITION_INTERVAL_MS, reportPosition } from '@/lib/captain/positionReports';
import type { CaptainLocationService } from '@/lib/services/captainLocation';

import { localNotifications } from './localNotifications';
import { location } from './location';

let timer: ReturnType<typeof setInterval> | undefined;

async function reportCurrentPosition(): Promise<void> {
  await reportPosition({ captainLocation, localNotifications }, await location.getCurrentPosition());
}

export const captainLocation: CaptainLocationService = {
  async start() {
    if ((await location.permission.getStatus()) !== 'granted') throw new Error('The location permission is denied');
    if (timer) return;
    timer = setInterval(reportCurrentPosition, POSITION_INTERVAL_MS);
    void reportCurrentPosition();
  },
  async stop() {
    clearInterval(timer);
    timer = undefined;
  },
};
