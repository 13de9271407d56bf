import { advanceJob, reportJobProblem, sendCaptainLocation, submitReceipt, uploadImage } from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './support/captain';
import { createDeliveredOrder, createPickedUpOrder } from './support/delivery';
import { HOME_ADDRESS, RESTAURANT } from './support/demoData';
import { expect, test } from './support/fixtures';
import { completeCardPage, createOrder } from './support/orders';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

const MIDWAY_POINT = { lat: 30.0555, lng: 31.2305 };
const DAY_MS = 24 * 60 * 60 * 1000;

test('acceptance check 7: the marker follows the captain, and "location delayed" appears after 70 s', async ({
  openApp,
  server,
}) => {
  const { customer, captain, orderId } = await createPickedUpOrder(server);
  const page = await openApp(`/orders/${orderId}`, { user: customer });
  const marker = page.getByRole('img', { name: 'Captain’s location' });
  const initialBox = await marker.boundingBox();

  await sendCaptainLocation({ client: captain.client, body: MIDWAY_POINT });

  await expect.poll(() => marker.boundingBox(), { timeout: 15_000 }).not.toEqual(initialBox);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await captureScreen(page, 'tracking');

  await server.advanceClock(70);

  await expect(page.getByText('Location delayed')).toBeVisible();
  await page.getByRole('button', { name: 'Report a problem' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tracking-details');
});

test('acceptance check 8: a picked-up order has no cancel button', async ({ openApp, server }) => {
  const { customer } = await createPickedUpOrder(server);
  const page = await openApp('/', { user: customer });
  const activeOrder = page.getByRole('button', { name: /Your order is on its way.* min/ });
  await expect(activeOrder).toBeVisible();
  await captureScreen(page, 'home-active-order');

  await activeOrder.click();

  await expect(page.getByRole('button', { name: 'Report a problem' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toHaveCount(0);
});

test('a card order is cancelled with its refund taken as wallet credit', async ({ openApp, server }) => {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { id } = await createOrder(customer, { payment_method: 'card' });
  const page = await openApp(`/orders/${id}`, { user: customer });
  await expect(page.getByRole('heading', { name: 'Waiting for payment' })).toBeVisible();
  await captureScreen(page, 'tracking-unpaid');
  await completeCardPage(page, () => page.getByRole('button', { name: /by card/ }).click(), 'Approve');
  await page.getByRole('button', { name: 'View order' }).click();

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('radio', { name: /Refund to my wallet/ }).click();
  await captureScreen(page, 'tracking-cancel');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('You cancelled this order.')).toBeVisible();
  await expect(page.getByText('Refunded to your wallet')).toBeVisible();
  await captureScreen(page, 'tracking-cancelled');
});

test('a receipt over the limit can be declined', async ({ openApp, server }) => {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { id } = await createOrder(customer, {
    content: { type: 'errand', address_id: HOME_ADDRESS.id, request_text: 'Two batteries', budget_egp: '100' },
  });
  const captain = await startCaptainShift(server, RESTAURANT);
  await acceptNextOffer(captain, RESTAURANT);
  const page = await openApp(`/orders/${id}`, { user: customer });
  const request = { client: captain.client, path: { order_id: id } };
  await advanceJob({ ...request, body: { status: 'preparing' } });
  await expect(page.getByText('The captain is shopping').filter({ visible: true })).toBeVisible();
  await advanceJob({ ...request, body: { status: 'ready' } });
  const file = new Blob([new Uint8Array(await page.screenshot())]);
  const { data: image } = await uploadImage({ client: captain.client, body: { file, purpose: 'receipt' } });
  await submitReceipt({ ...request, body: { image_id: image.id, amount: '130' } });
  await expect(page.getByText(/over your EGP 120 limit/)).toBeVisible();
  await captureScreen(page, 'tracking-receipt');

  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('button', { name: 'Decline receipt' }).click();

  await expect(page.getByText(/You declined this receipt/)).toBeVisible();
});

test('a reported problem shows as under review', async ({ openApp, server }) => {
  const { customer, orderId } = await createDeliveredOrder(server);
  const page = await openApp(`/orders/${orderId}`, { user: customer });

  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('checkbox', { name: 'Missing items' }).click();
  await page.getByLabel('Tell us more (optional)').fill('One pudding is missing');
  await captureScreen(page, 'tracking-problem');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('We’re looking into a problem')).toBeVisible();
  await page.getByRole('heading', { name: 'Delivered' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tracking-dispute');
});

test('a problem that the captain reports pauses the delivery', async ({ openApp, server }) => {
  const { customer, captain, orderId } = await createPickedUpOrder(server);
  await reportJobProblem({ client: captain.client, path: { order_id: orderId }, body: { reason: 'nobody_at_door' } });

  const page = await openApp(`/orders/${orderId}`, { user: customer });

  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
  await captureScreen(page, 'tracking-under-review');
});

test('a scheduled order shows its delivery time', async ({ openApp, server }) => {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { id } = await createOrder(customer, { scheduled_at: new Date(Date.now() + DAY_MS).toISOString() });

  const page = await openApp(`/orders/${id}`, { user: customer });

  await expect(page.getByRole('heading', { name: 'Scheduled' })).toBeVisible();
  await expect(page.getByText(/^Tomorrow/).first()).toBeVisible();
  await captureScreen(page, 'tracking-scheduled');
});

test('Home expands to show every active order', async ({ openApp, server }) => {
  const customer = await server.signIn(DEMO_PHONES.customer);
  for (let index = 0; index < 3; index++) await createOrder(customer);
  const page = await openApp('/', { user: customer });
  const expandButton = page.getByRole('button', { name: 'All active orders (3)' });
  await expect(expandButton).toBeVisible();
  await captureScreen(page, 'home-many-orders');

  await expandButton.click();

  await expect(page.getByRole('button', { name: /Waiting for confirmation/ })).toHaveCount(3);
});

test('reordering from Home fills the cart', async ({ openApp, server }) => {
  const { customer } = await createDeliveredOrder(server);
  const page = await openApp('/', { user: customer });
  await page.getByRole('button', { name: 'Reorder' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-order-again');

  await page.getByRole('button', { name: 'Reorder' }).click();

  await expect(page.getByRole('button', { name: 'Go to checkout EGP 80' })).toBeEnabled();
});

test('reordering from the Orders tab fills the cart', async ({ openApp, server }) => {
  const { customer } = await createDeliveredOrder(server);
  await createOrder(customer);
  const page = await openApp('/orders', { user: customer });
  await expect(page.getByText('Waiting for confirmation')).toBeVisible();
  await captureScreen(page, 'orders');

  await page.getByRole('button', { name: 'Reorder' }).click();

  await expect(page.getByRole('button', { name: 'Go to checkout EGP 80' })).toBeEnabled();
});
