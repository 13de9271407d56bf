import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import { useAddAddress } from '@/lib/addresses/useAddAddress';
import { invalidateTopics, queryClient } from '@/lib/api/queryClient';
import { createAddress } from '@/tests/support/factories';
import { startTestApp } from '@/tests/support/startTestApp';

const NEW_ADDRESS = createAddress({ id: 'address-2', label: 'Work' });

async function renderAddAddress() {
  jest.spyOn(router, 'push').mockImplementation(() => undefined);
  let addresses = [createAddress()];
  await startTestApp({ routes: { 'GET /addresses': () => addresses } });
  const onAdded = jest.fn();
  const { result } = await renderHook(() => ({ addAddress: useAddAddress(onAdded), data: useAddressesQuery().data }), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  await waitFor(() => expect(result.current.data).toHaveLength(1));

  async function saveNewAddress() {
    addresses = [...addresses, NEW_ADDRESS];
    await act(() => invalidateTopics(['addresses']));
    await waitFor(() => expect(result.current.data).toHaveLength(2));
  }

  return { addAddress: result.current.addAddress, onAdded, saveNewAddress };
}

test('an address that is saved after opening the screen is reported', async () => {
  const { addAddress, onAdded, saveNewAddress } = await renderAddAddress();
  addAddress();

  await saveNewAddress();

  expect(onAdded.mock.calls).toEqual([[NEW_ADDRESS]]);
});

test('an address that is added elsewhere is not reported', async () => {
  const { onAdded, saveNewAddress } = await renderAddAddress();

  await saveNewAddress();

  expect(onAdded).not.toHaveBeenCalled();
});
