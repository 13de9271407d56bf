import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { localNotifications } from '@/dev/standIns/localNotifications';
import { reportServerReachable } from '@/lib/api/connectivity';
import { queryClient } from '@/lib/api/queryClient';
import { stopQueryPersistence } from '@/lib/api/queryPersistence';
import { setLanguage } from '@/lib/i18n';
import { clearAccountStorage } from '@/lib/session/accountStorage';
import { useSessionStore } from '@/lib/session/sessionStore';
import { hideToast } from '@/lib/toast';

// Garbage collection timers would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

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
