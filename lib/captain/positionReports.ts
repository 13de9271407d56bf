import { getErrorCode } from '@/lib/api/errors';
import { type CaptainPosition, sendCaptainLocation } from '@/lib/api/generated';
import type { Services } from '@/lib/services';
import { getTokens, waitForSessionRestore } from '@/lib/session/sessionStore';

import { syncOfferAlert } from './offerAlerts';
import { sendQueuedSteps } from './stepQueue';

export const POSITION_INTERVAL_MS = 10_000;

type ReportServices = Pick<Services, 'captainLocation' | 'localNotifications'>;

/** The work of the background task. It needs no mounted screen, and stops the updates once the shift has ended. */
export async function reportPosition(services: ReportServices, position: CaptainPosition): Promise<void> {
  const { captainLocation, localNotifications } = services;
  await waitForSessionRestore();
  if (!getTokens()) return captainLocation.stop();
  try {
    const { data } = await sendCaptainLocation({ body: position });
    if (!data.is_online) await captainLocation.stop();
    await syncOfferAlert(localNotifications, data.offer);
    await sendQueuedSteps();
  } catch (error) {
    // After any other failure the next position is the retry.
    if (getErrorCode(error) === 'captain_not_approved') await captainLocation.stop();
  }
}
