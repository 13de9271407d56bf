import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Quote } from '@/lib/api/generated';
import { startCheckout } from '@/lib/checkout/content';
import { createProfile } from '@/tests/support/factories';
import { createErrorResponse, type Routes, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const QUOTE: Quote = {
  subtotal: '100.00',
  delivery_fee: '15.00',
  parcel_surcharge: '0.00',
  service_fee: '3.00',
  discount: '0.00',
  points_used: 0,
  total: '118.00',
  vendor: null,
  items: [],
  pickup: null,
  dropoff: {
    lat: 30.06,
    lng: 31.22,
    text: 'Brazil Street',
    district_ar: '',
    district_en: '',
    building: '',
    floor: '',
    apt: '',
    notes: '',
    contact_name: '',
    contact_phone: null,
  },
  distance_km: 0,
  eta_min: 30,
  points_cap: 400,
  discount_cap: '20.00',
  earned_points: 11,
  is_vendor_closed: false,
  requires_prescription: false,
};

async function renderCheckout(routes: Routes) {
  const app = await renderApp('/wallet', { routes: { 'POST /checkout/quote': QUOTE, ...routes } });
  await screen.findByText('Available balance');
  await act(() =>
    startCheckout({ type: 'errand', address_id: 'address-1', request_text: 'Batteries', budget_egp: '100' }),
  );
  await screen.findByText('Payment summary');
  return app;
}

async function pressPlaceOrder() {
  await fireEvent.press(await screen.findByRole('button', { name: /Place order/, busy: false }));
}

test('a retry after a timeout reuses the idempotency key', async () => {
  const { requests } = await renderCheckout({ 'POST /orders': TIMEOUT_FAILURE });
  await pressPlaceOrder();
  await screen.findByText(/taking too long/);

  await pressPlaceOrder();

  await screen.findByRole('button', { name: /Place order/, busy: false });
  const keys = requests
    .filter(({ route }) => route === 'POST /orders')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a changed price shows the new total', async () => {
  let total = '118.00';
  await renderCheckout({
    'POST /checkout/quote': () => ({ ...QUOTE, total }),
    'POST /orders': () => {
      total = '125.00';
      return createErrorResponse(409, 'price_changed');
    },
  });

  await pressPlaceOrder();

  expect(await screen.findByRole('button', { name: /Place order.*EGP 125/ })).toBeOnTheScreen();
});

test('a vendor that closed during checkout opens the scheduling sheet', async () => {
  await renderCheckout({
    'POST /orders': createErrorResponse(409, 'vendor_closed'),
    'POST /checkout/schedule-times': { items: ['2027-01-12T08:00:00Z'] },
  });

  await pressPlaceOrder();

  expect(await screen.findByText('When should it arrive?')).toBeOnTheScreen();
});

test('card payment is hidden when the server has no gateway', async () => {
  await renderCheckout({ 'GET /me': createProfile({ is_card_payment_available: false }) });

  await fireEvent.press(screen.getByRole('button', { name: /Cash on delivery/ }));

  await screen.findByText('How will you pay?');
  expect(screen.queryByText('Card')).toBeNull();
});
