import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { checkHealth } from './generated';

const PROBE_INTERVAL_MS = 5000;

let probeTimer: ReturnType<typeof setInterval> | undefined;

/** The app is online when the server answers: a phone can have a network that does not reach it. */
export function reportServerReachable(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
  if (isReachable) {
    clearInterval(probeTimer);
    probeTimer = undefined;
  } else {
    probeTimer ??= setInterval(probeServer, PROBE_INTERVAL_MS);
  }
}

export async function probeServer(): Promise<void> {
  const result = await checkHealth({ throwOnError: false, timeout: PROBE_INTERVAL_MS });
  if (result.status === undefined) reportServerReachable(false);
}

export function monitorConnectivity(): void {
  onlineManager.setEventListener(() => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) reportServerReachable(false);
      else void probeServer();
    });
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
