import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/lib/api/connectivity';
import { useCaptainStateQuery } from '@/lib/captain/captainState';
import { startLocationSharing } from '@/lib/captain/locationSharing';
import { syncOfferAlert } from '@/lib/captain/offerAlerts';
import { sendQueuedSteps, useStepQueue } from '@/lib/captain/stepQueue';
import { useServices } from '@/lib/services';
import { getTokens } from '@/lib/session/sessionStore';

/** Keeps location updates, offer alerts and queued steps running on every screen and in every mode. */
export function CaptainShift() {
  const { captainLocation, localNotifications } = useServices();
  const { data: state, isFetchedAfterMount } = useCaptainStateQuery();
  const isOnShift = state?.is_online;
  // An offer in the restored cache has long expired.
  const offer = isFetchedAfterMount ? state?.offer : undefined;
  const isConnected = useIsOnline();
  const hasQueuedSteps = useStepQueue(({ steps }) => steps.length > 0);

  useEffect(() => {
    if (isOnShift === false) void captainLocation.stop();
    if (!isOnShift) return;
    const startSharing = () => void startLocationSharing(captainLocation);
    startSharing();
    // The user can change the permission in the settings, and Android starts the service only in the foreground.
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && startSharing());
    return () => {
      subscription.remove();
      // Android also unmounts the app when it is swiped away, and the shift continues then.
      if (!getTokens()) void captainLocation.stop();
    };
  }, [captainLocation, isOnShift]);

  useEffect(() => {
    if (offer !== undefined) void syncOfferAlert(localNotifications, offer);
  }, [localNotifications, offer]);

  useEffect(() => {
    if (isConnected && hasQueuedSteps) void sendQueuedSteps();
  }, [isConnected, hasQueuedSteps]);

  return null;
}
