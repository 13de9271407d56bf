import type { Page } from '@playwright/test';

import { acceptOrder } from '@/lib/api/generated';

import { RESTAURANT } from './support/demoData';
import { expect, test } from './support/fixtures';
import { createOrder } from './support/orders';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer } from './support/testServer';

async function createAcceptedOrder(server: TestServer): Promise<string> {
  const { id: orderId } = await createOrder(await server.signIn(DEMO_PHONES.customer));
  const { client } = await server.signIn(RESTAURANT.ownerPhone);
  await acceptOrder({
    client,
    path: { vendor_id: RESTAURANT.id, order_id: orderId },
    body: { preparation_minutes: 15 },
  });
  return orderId;
}

function listShownNotifications(page: Page) {
  return page.evaluate(() => globalThis.sabatNotifications.shown);
}

test('an order update raises the badge, and its inbox entry opens the order', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });
  await createAcceptedOrder(server);
  const orderId = await createAcceptedOrder(server);

  await page.getByRole('button', { name: 'Notifications (2)' }).click();
  await page.getByRole('button', { name: 'Your order was accepted' }).first().click();

  await expect(page).toHaveURL(`/orders/${orderId}`);
  await page.goBack();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(1);
  await captureScreen(page, 'inbox');
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('a new order rings for staff in customer mode, and a tap opens it', async ({ openApp, server }) => {
  const page = await openApp('/notifications', { user: await server.signIn(RESTAURANT.ownerPhone) });
  await expect(page.getByText('Nothing new yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');

  const { id: orderId } = await createOrder(await server.signIn(DEMO_PHONES.customer));
  await expect.poll(() => listShownNotifications(page)).toMatchObject([{ targetId: orderId, isUrgent: true }]);
  await page.evaluate(() => globalThis.sabatNotifications.shown.forEach(globalThis.sabatNotifications.tap));

  await expect(page).toHaveURL(`/staff/orders/${orderId}`);
});

test('a muted category reaches the inbox without an alert', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.getByRole('button', { name: 'Notification settings' }).click();
  const save = page.waitForResponse((response) => response.url().endsWith('/preferences') && response.status() === 204);
  await page.getByRole('switch', { name: 'Orders' }).click();
  await save;
  await captureScreen(page, 'notification-settings');
  await page.getByRole('button', { name: 'Back' }).click();

  await createAcceptedOrder(server);

  await expect(page.getByRole('button', { name: 'Notifications (1)' })).toBeVisible();
  expect(await listShownNotifications(page)).toEqual([]);
});

test('a denied permission offers the system settings', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.evaluate(() => (globalThis.sabatDeniedPermissions = ['notifications']));

  await page.getByRole('button', { name: 'Notification settings' }).click();

  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});
