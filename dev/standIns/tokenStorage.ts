import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/lib/services/tokenStorage';

const TOKEN_STORAGE_KEY = 'dev:tokens';

export const tokenStorage: TokenStorage = {
  read: () => AsyncStorage.getItem(TOKEN_STORAGE_KEY),
  write: (value) => AsyncStorage.setItem(TOKEN_STORAGE_KEY, value),
  clear: () => AsyncStorage.removeItem(TOKEN_STORAGE_KEY),
};
