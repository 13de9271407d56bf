import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { VendorDetail, VendorOrderOut } from '@/lib/api/generated';
import { createVendor } from '@/tests/support/catalogFactories';
import { createMembership, createProfile } from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

const MINUTE_MS = 60_000;
const ORDERS_PATH = '/staff/vendors/vendor-1/orders';
const VENDOR = createMembership();

function createNewOrder(ageMinutes: number): VendorOrderOut {
  const releaseTime = Date.now() - ageMinutes * MINUTE_MS;
  return {
    id: 'order-1',
    number: 1001,
    type: 'vendor',
    status: 'placed',
    items: [],
    note: '',
    prescription_image_ids: [],
    subtotal: '80.00',
    vendor_earning: null,
    payment_method: 'cash',
    district_ar: 'الزمالك',
    district_en: 'Zamalek',
    distance_km: 3,
    preparation_minutes: 20,
    released_at: new Date(releaseTime).toISOString(),
    answer_deadline_at: new Date(releaseTime + 5 * MINUTE_MS).toISOString(),
    scheduled_at: null,
    promised_ready_at: null,
    dispatch_at: null,
    captain: null,
    cancellation_reason: null,
    cancellation_note: '',
  };
}

async function renderIncoming(order: VendorOrderOut) {
  const startChime = jest.fn(() => jest.fn());
  const { requests } = await renderApp('/staff', {
    mode: { role: 'vendor', vendorId: VENDOR.id },
    services: { sound: { startChime } },
    routes: {
      'GET /me': createProfile({ vendors: [VENDOR] }),
      [`GET ${ORDERS_PATH}/open`]: [order],
      [`POST ${ORDERS_PATH}/order-1/accept`]: {},
    },
  });
  await screen.findByRole('button', { name: /Order 1001/ });
  return { requests, startChime };
}

test.each([
  [1, 1],
  [6, 0],
])('an unanswered order that is %d minutes old starts %d chimes', async (ageMinutes, expectedCount) => {
  const { startChime } = await renderIncoming(createNewOrder(ageMinutes));

  expect(startChime).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['prescription', 'accepted', 1],
  ['prescription', 'preparing', 0],
  ['vendor', 'accepted', 0],
] as const)('a %s order that is %s starts %d chimes', async (type, status, expectedCount) => {
  const { startChime } = await renderIncoming({ ...createNewOrder(1), type, status });

  expect(startChime).toHaveBeenCalledTimes(expectedCount);
});

test('accepting sends the vendor’s usual preparation time by default', async () => {
  const { requests } = await renderIncoming(createNewOrder(1));

  await fireEvent.press(screen.getByRole('button', { name: 'Accept order' }));

  await waitFor(() =>
    expect(requests.find(({ route }) => route.endsWith('/accept'))?.body).toEqual({ preparation_minutes: 20 }),
  );
});

test('the Orders tab counts the orders that await an answer', async () => {
  await renderIncoming(createNewOrder(1));

  expect(screen.getByRole('tab', { name: 'Orders (1)' })).toBeOnTheScreen();
});

test.each<[string, Partial<VendorDetail>, string]>([
  ['an open vendor', {}, 'Waiting for orders'],
  ['a paused vendor', { is_open: false, is_paused: true }, 'Orders are paused'],
  ['a vendor without products', { sections: [] }, 'Add your products'],
  ['a closed vendor', { is_open: false, next_open_at: '2030-01-01T07:00:00Z' }, 'You’re closed right now'],
])('%s with no orders is told why', async (_, vendor, expectedTitle) => {
  await renderApp('/staff', {
    mode: { role: 'vendor', vendorId: VENDOR.id },
    routes: {
      'GET /me': createProfile({ vendors: [VENDOR] }),
      'GET /vendors/vendor-1': createVendor(vendor),
      [`GET ${ORDERS_PATH}/open`]: [],
    },
  });

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
