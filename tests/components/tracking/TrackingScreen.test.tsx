import { fireEvent, screen } from '@testing-library/react-native';

import type { CustomerOrder } from '@/lib/api/generated';
import { useCartStore } from '@/lib/cart/cartStore';
import { createProduct } from '@/tests/support/catalogFactories';
import type { Routes } from '@/tests/support/mockApi';
import {
  createCustomerOrder,
  createDeliveredOrder,
  createOrderLine,
  createTracking,
} from '@/tests/support/orderFactories';
import { renderApp } from '@/tests/support/renderApp';

function renderOrder(order: CustomerOrder, routes: Routes = {}) {
  const orderRoutes = { 'GET /orders/order-1': order, 'GET /orders/order-1/track': createTracking() };
  return renderApp('/orders/order-1', { routes: { ...orderRoutes, ...routes } });
}

test('the location shows as delayed once its time has passed, without another response', async () => {
  const tracking = createTracking({ location_delayed_at: new Date(Date.now() - 1000).toISOString() });

  await renderOrder(createCustomerOrder(), { 'GET /orders/order-1/track': tracking });

  expect(await screen.findByText('Location delayed')).toBeOnTheScreen();
});

test('a rejected order shows the vendor’s reason', async () => {
  const cancellation = { reason: 'vendor_rejected', note: 'Out of gas' } as const;

  await renderOrder(createDeliveredOrder({ status: 'cancelled', stage: 'cancelled', cancellation }));

  expect(await screen.findByText('Reason: Out of gas')).toBeOnTheScreen();
  expect(screen.getByText('You weren’t charged.')).toBeOnTheScreen();
});

test('a resolved dispute shows its refund', async () => {
  const dispute = {
    reporter_role: 'customer',
    reason: 'missing_items',
    outcome: 'completed',
    refund_amount: '50.00',
    resolution_note: '',
    created_at: '2027-01-11T11:00:00Z',
  } as const;

  await renderOrder(createDeliveredOrder({ dispute }));

  expect(await screen.findByText('EGP 50 refunded')).toBeOnTheScreen();
});

test('a reorder asks before leaving out an unavailable item', async () => {
  const items = [createOrderLine(), createOrderLine({ id: 'line-2', product_id: 'product-2', name_en: 'Milk' })];
  await renderOrder(createDeliveredOrder({ items }), { 'GET /products': [createProduct()] });

  await fireEvent.press(await screen.findByRole('button', { name: /Reorder/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Add the rest' }));

  expect(useCartStore.getState().lines.map(({ product }) => product.name_en)).toEqual(['Rice']);
});
