import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '@/adapters/tokenStorage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test('the tokens are stored so that a locked phone can read them', async () => {
  await tokenStorage.write('value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
