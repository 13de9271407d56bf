import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';
import { act } from 'react';

import { localNotifications } from '@/dev/standIns/localNotifications';
import { reportServerReachable } from '@/lib/api/connectivity';
import { queryClient } from '@/lib/api/queryClient';
import { stopQueryPersistence } from '@/lib/api/queryPersistence';
import { setLanguage } from '@/lib/i18n';
import { clearAccountStorage } from '@/lib/session/accountStorage';
import { useSessionStore } from '@/lib/session/sessionStore';
import { hideToast } from '@/lib/toast';

// The timers of garbage collection and of the persister's throttle would keep a Jest worker from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

declare global {
  var IS_REACT_ACT_ENVIRONMENT: boolean | undefined;
}

// A response can arrive between two steps of a test. `waitFor` turns the flag off, and `act` then warns.
notifyManager.setNotifyFunction((notify) => (globalThis.IS_REACT_ACT_ENVIRONMENT ? act(notify) : notify()));

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaultOptions, queries: { ...defaultOptions.queries, retryDelay: 0 } });

afterEach(async () => {
  await cleanup();
  stopQueryPersistence();
  useSessionStore.setState({ isRestored: false, tokens: null });
  queryClient.clear();
  reportServerReachable(true);
  hideToast();
  await setLanguage('ar');
  await clearAccountStorage();
  await AsyncStorage.clear();
  await localNotifications.cancelAll();
  globalThis.sabatDeniedPermissions = undefined;
});
