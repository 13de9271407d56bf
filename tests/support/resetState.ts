import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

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

// With real timers, responses, permissions and animations update state between the steps of a test, as they do on a
// phone. React schedules those updates itself; `render` and `fireEvent` still turn the flag on while they run.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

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
