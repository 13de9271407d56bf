import type { NotificationTarget } from '@/lib/api/generated';
import { getDestination } from '@/lib/notifications/destinations';
import type { Mode } from '@/lib/session/mode';

const CUSTOMER: Mode = { role: 'customer' };

test.each([
  ['order', '/orders/1'],
  ['booking', '/bookings/1'],
  ['inquiry', '/inquiries/1'],
  ['prescription_request', '/prescriptions/1'],
  ['chronic_medicines', '/medicines'],
  ['wallet', '/wallet'],
] as const)('%s opens %s without changing the mode', (target, route) => {
  expect(getDestination({ target, targetId: '1' }, CUSTOMER)).toEqual({ route });
});

test.each([
  ['vendor_order', '/staff/orders/1'],
  ['vendor_prescription_request', '/staff/prescriptions/1'],
  ['vendor_booking', '/staff/bookings/1'],
  ['inquiry', '/inquiries/1'],
] as const)('%s opens %s as its vendor', (target, route) => {
  const destination = getDestination({ target, targetId: '1', vendorId: 'vendor-1' }, CUSTOMER);

  expect(destination).toEqual({ route, mode: { role: 'vendor', vendorId: 'vendor-1' } });
});

test.each([
  ['captain_job', '/captain'],
  ['captain_earnings', '/captain/earnings'],
] as const)('%s opens %s as a captain', (target, route) => {
  expect(getDestination({ target }, CUSTOMER)).toEqual({ route, mode: { role: 'captain' } });
});

test('account opens the Account tab of the current mode', () => {
  expect(getDestination({ target: 'account' }, { role: 'captain' })).toEqual({ route: '/captain/account' });
});

test('an unknown target opens the inbox', () => {
  expect(getDestination({ target: 'unknown' as NotificationTarget }, CUSTOMER)).toEqual({ route: '/notifications' });
});
