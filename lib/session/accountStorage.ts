import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getTokens } from './sessionStore';

const KEY_PREFIX = 'account:';

/** Device storage for the signed-in account. It ignores writes while nobody is signed in. */
export const accountStorage = {
  getItem: (name: string) => AsyncStorage.getItem(KEY_PREFIX + name),
  removeItem: (name: string) => AsyncStorage.removeItem(KEY_PREFIX + name),
  async setItem(name: string, value: string) {
    if (getTokens()) await AsyncStorage.setItem(KEY_PREFIX + name, value);
  },
};

const storeResetters = new Set<() => void>();

/** Creates a store that survives a restart and is erased at sign-out. `persist.hasHydrated()` tells when it is read. */
export function createAccountStore<State extends object>(name: string, initialState: State) {
  const store = create(persist(() => initialState, { name, storage: createJSONStorage(() => accountStorage) }));
  storeResetters.add(() => (store as UseBoundStore<StoreApi<State>>).setState(initialState, true));
  return store;
}

export async function clearAccountStorage(): Promise<void> {
  storeResetters.forEach((resetStore) => resetStore());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
