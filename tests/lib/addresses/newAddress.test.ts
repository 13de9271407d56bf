import { router } from 'expo-router';

import { openNewAddressScreen, reportNewAddress } from '@/lib/addresses/newAddress';
import { createAddress } from '@/tests/support/factories';

beforeEach(() => {
  jest.spyOn(router, 'push').mockImplementation();
});

test('the caller that opened the screen receives the saved address', () => {
  const onAdded = jest.fn();
  openNewAddressScreen(onAdded);

  reportNewAddress(createAddress({ id: 'address-2' }));

  expect(onAdded).toHaveBeenCalledWith(expect.objectContaining({ id: 'address-2' }));
});

test('a caller whose screen was dismissed receives no later address', () => {
  const onPickupAdded = jest.fn();
  openNewAddressScreen(onPickupAdded);
  openNewAddressScreen(jest.fn());

  reportNewAddress(createAddress({ id: 'address-2' }));

  expect(onPickupAdded).not.toHaveBeenCalled();
});
