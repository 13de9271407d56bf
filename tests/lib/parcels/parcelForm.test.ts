import { applyAddress, buildInitialParcel, changeRole } from '@/lib/parcels/parcelForm';
import { createAddress, createProfile } from '@/tests/support/factories';

const PARCEL = buildInitialParcel(createProfile(), createAddress());

test('the pickup starts with the customer and their address', () => {
  expect(PARCEL.pickup).toMatchObject({ contact_name: 'Test User', contact_phone: '01001234567', building: '12' });
});

test('the customer’s details move to the drop-off when they become the receiver', () => {
  const { pickup, dropoff } = changeRole(PARCEL, 'receiver');

  expect([pickup.contact_name, dropoff.contact_name]).toEqual(['', 'Test User']);
});

test('choosing the current role again keeps the stops', () => {
  expect(changeRole(PARCEL, 'sender').pickup.contact_name).toBe('Test User');
});

test('an address with a recipient replaces the contact', () => {
  const address = createAddress({ recipient_name: 'Recipient', recipient_phone: '+201200000002' });

  expect(applyAddress(PARCEL.pickup, address)).toMatchObject({
    contact_name: 'Recipient',
    contact_phone: '01200000002',
  });
});
