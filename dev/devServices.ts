import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/lib/services';

import { createStandInServices } from './standIns';
import { push } from './standIns/push';

declare global {
  /** Set by the end-to-end tests, each of which has its own server. */
  var sabatApiUrl: string | undefined;
}

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

export function createDevServices(): Services {
  if (Platform.OS === 'web') {
    return createStandInServices(globalThis.sabatApiUrl ?? `http://${location.hostname}:${API_PORT}`);
  }

  // The adapters load native modules, which throw in a browser.
  const { createProductionServices }: typeof import('@/adapters/productionServices') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('@/adapters/productionServices');
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return { ...createProductionServices(`http://${host}:${API_PORT}`), push };
}
