import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { acceptOrder, cancelOrder, getVendorOrder, getVendorSettings, uploadImage } from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './support/captain';
import { AMOXICILLIN, KOSHARY, LARGE_SIZE, PHARMACY, RESTAURANT, RICE_PUDDING } from './support/demoData';
import { expect, test as base } from './support/fixtures';
import { clickButton, PHOTO_PATH } from './support/forms';
import { createOrder, RESTAURANT_CART } from './support/orders';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestUser } from './support/testServer';

// One polling interval, and the time to fetch and render.
const POLL_TIMEOUT_MS = 13_000;
const LINES = [{ product_id: KOSHARY.id, quantity: 1, choice_ids: [LARGE_SIZE.id] }, ...RESTAURANT_CART.lines];

const test = base.extend<{ customer: TestUser; staff: TestUser; openAsStaff(route: string): Promise<Page> }>({
  customer: async ({ server }, use) => use(await server.signIn(DEMO_PHONES.customer)),
  staff: async ({ server }, use) => use(await server.signIn(RESTAURANT.ownerPhone)),
  async openAsStaff({ openApp, staff }, use) {
    await use((route) => openApp(route, { user: staff, mode: { role: 'vendor', vendorId: RESTAURANT.id } }));
  },
});

function buildRequest({ client }: TestUser, orderId: string) {
  return { client, path: { vendor_id: RESTAURANT.id, order_id: orderId } };
}

function isChimePlaying(page: Page): Promise<boolean> {
  return page.evaluate(() => Boolean(globalThis.sabatIsChimePlaying));
}

test('staff accept, prepare and finish an order, and see its captain', async ({
  openAsStaff,
  customer,
  staff,
  server,
}) => {
  const order = await createOrder(customer, { content: { ...RESTAURANT_CART, lines: LINES }, note: 'No chilli' });
  const page = await openAsStaff('/staff');
  await page.getByRole('checkbox', { name: '25 min' }).click();
  await captureScreen(page, 'incoming-new');

  await clickButton(page, 'Accept order');
  await clickButton(page, 'Start preparing');
  await page.getByRole('checkbox', { name: 'Preparing 1' }).click();
  await captureScreen(page, 'incoming-preparing');
  await clickButton(page, 'Mark ready');
  await page.getByRole('checkbox', { name: 'Ready 1' }).click();
  await expect(page.getByText('Finding a captain')).toBeVisible();
  await acceptNextOffer(await startCaptainShift(server, RESTAURANT), RESTAURANT);

  await expect(page.getByText('The captain is here')).toBeVisible();
  await captureScreen(page, 'incoming-ready');
  const { data } = await getVendorOrder(buildRequest(staff, order.id));
  expect(data).toMatchObject({ status: 'ready', preparation_minutes: 25 });
});

test('with the WebSocket closed, polling shows a new order', async ({ openAsStaff, customer }) => {
  const page = await openAsStaff('/staff');
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await page.reload();
  await expect(page.getByText('Waiting for orders')).toBeVisible();
  await captureScreen(page, 'incoming-empty');

  const order = await createOrder(customer);

  await expect(page.getByRole('group', { name: `Order ${order.number}` })).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});

test('the chime plays on another tab until the order is rejected', async ({ openAsStaff, customer }) => {
  const page = await openAsStaff('/staff/catalog');
  await createOrder(customer);
  await expect.poll(() => isChimePlaying(page), { timeout: POLL_TIMEOUT_MS }).toBe(true);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await clickButton(page, 'Reject');
  await page.getByRole('checkbox', { name: 'Too busy right now' }).click();
  await captureScreen(page, 'incoming-reject');
  await clickButton(page, 'Reject order');

  await expect.poll(() => isChimePlaying(page)).toBe(false);
  await page.getByRole('checkbox', { name: 'History' }).click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'incoming-history');
});

test('staff reduce a line, then cancel the accepted order', async ({ openAsStaff, customer, staff }) => {
  const order = await createOrder(customer, { content: { ...RESTAURANT_CART, lines: LINES } });
  await acceptOrder({ ...buildRequest(staff, order.id), body: { preparation_minutes: 15 } });
  const page = await openAsStaff(`/staff/orders/${order.id}`);

  await clickButton(page, `Reduce or remove ${RICE_PUDDING.name}`);
  await captureScreen(page, 'incoming-reduce');
  await clickButton(page, 'Reduce to 1');
  await expect(page.getByText('EGP 115')).toBeVisible();
  await captureScreen(page, 'incoming-order');
  await clickButton(page, 'Cancel order');
  await page.getByLabel('Reason').fill('The oven is broken');
  await clickButton(page, 'Yes, cancel it');

  await expect(page.getByText('You cancelled this order. The oven is broken')).toBeVisible();
  await captureScreen(page, 'incoming-order-cancelled');
});

test('an open order shows that the customer cancelled it', async ({ openAsStaff, customer }) => {
  const order = await createOrder(customer);
  const page = await openAsStaff(`/staff/orders/${order.id}`);
  await expect(page.getByRole('button', { name: 'Accept order' })).toBeVisible();
  await captureScreen(page, 'incoming-order-new');

  await cancelOrder({ client: customer.client, path: { order_id: order.id }, body: {} });

  await expect(page.getByText('The customer cancelled this order.')).toBeVisible({ timeout: POLL_TIMEOUT_MS });
});

test('the switch in the hero pauses orders', async ({ openAsStaff, staff: { client } }) => {
  const page = await openAsStaff('/staff');

  await page.getByRole('switch', { name: 'Taking orders' }).click();

  await expect(page.getByText('Orders are paused')).toBeVisible();
  await captureScreen(page, 'incoming-paused');
  expect((await getVendorSettings({ client, path: { vendor_id: RESTAURANT.id } })).data.is_paused).toBe(true);
});

test('a pharmacist checks the prescription of a new order', async ({ openApp, server, customer }) => {
  const body = { file: new Blob([readFileSync(PHOTO_PATH)]), purpose: 'prescription' } as const;
  const { data: image } = await uploadImage({ client: customer.client, body });
  const content = { ...RESTAURANT_CART, vendor_id: PHARMACY.id, lines: [{ product_id: AMOXICILLIN.id, quantity: 1 }] };
  await createOrder(customer, { content, prescription_image_ids: [image.id] });
  const user = await server.signIn(PHARMACY.ownerPhone);
  const page = await openApp('/staff', { user, mode: { role: 'vendor', vendorId: PHARMACY.id } });

  await clickButton(page, 'Check the prescription');

  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toHaveJSProperty('naturalWidth', image.width);
  await captureScreen(page, 'incoming-prescription');
});
