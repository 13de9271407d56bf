import type { Page } from '@playwright/test';

import type { Topic } from '@/lib/api/generated';

import { DEMO_CUSTOMER, RESTAURANT, RICE_PUDDING } from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer } from './support/testServer';

const BANNER_TEXT = 'You’re offline. Showing what was saved.';

async function waitForSavedText(page: Page, topic: Topic, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', `account:queries:${topic}`))
    .toContain(text);
}

/** Only the API becomes unreachable, because a phone has the app itself installed. */
async function restartOffline(page: Page, server: TestServer, path: string): Promise<void> {
  await page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
  await page.goto(path);
}

test('the account is readable after an offline restart', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });
  await waitForSavedText(page, 'account', DEMO_CUSTOMER.name);

  await restartOffline(page, server, '/account');

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wallet' })).toContainText('EGP 250');
  await captureScreen(page, 'account-offline');
});

test('vendors and a catalog are readable after an offline restart', async ({ openApp, server }) => {
  const page = await openApp('/', { user: await server.signIn(DEMO_PHONES.customer) });
  async function openRestaurant(): Promise<void> {
    await page.getByRole('button', { name: 'Food', exact: true }).click();
    await page.getByRole('button', { name: RESTAURANT.name }).click();
    await expect(page.getByText(RICE_PUDDING.name).first()).toBeVisible();
  }
  await openRestaurant();
  await waitForSavedText(page, 'catalog', RICE_PUDDING.name);

  await restartOffline(page, server, '/');

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await openRestaurant();
});

test('wallet transactions are readable after an offline restart', async ({ openApp, server }) => {
  const page = await openApp('/wallet', { user: await server.signIn(DEMO_PHONES.customer) });
  await waitForSavedText(page, 'wallet', DEMO_CUSTOMER.walletBalance);

  await restartOffline(page, server, '/wallet');

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expect(page.getByText('+EGP 250')).toBeVisible();
});

test('a screen without saved data loads by itself when the server returns', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });
  await waitForSavedText(page, 'account', DEMO_CUSTOMER.name);
  await restartOffline(page, server, '/account');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByText('No connection')).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByRole('switch', { name: 'Orders' })).toBeVisible();
  await expect(page.getByText(BANNER_TEXT)).toBeHidden();
});
