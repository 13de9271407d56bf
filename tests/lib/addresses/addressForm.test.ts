import { isPinAdjustment, toAddressInput, toFormValues } from '@/lib/addresses/addressForm';
import { createAddress } from '@/tests/support/factories';

test('a saved recipient phone is edited in its local form', () => {
  const values = toFormValues(createAddress({ recipient_phone: '+201001234567' }));

  expect(values).toMatchObject({ hasRecipient: true, recipient_phone: '01001234567' });
});

test('a blank recipient phone is sent as null', () => {
  const values = { ...toFormValues(createAddress({ recipient_name: 'Parent' })), recipient_phone: ' ' };

  expect(toAddressInput(values)).toMatchObject({ recipient_name: 'Parent', recipient_phone: null });
});

test.each([
  [30.0005, true],
  [30.002, false],
])('a move from latitude 30 to %p is an adjustment: %p', (lat, expected) => {
  expect(isPinAdjustment({ lat: 30, lng: 31 }, { lat, lng: 31 })).toBe(expected);
});
