import type { Page } from '@playwright/test';

import { addStaffMember, getProfile } from '@/lib/api/generated';

import { GROCERY, RESTAURANT } from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

async function switchMode(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('radio', { name }).click();
}

async function getTabCenter(page: Page, name: string): Promise<number> {
  const box = await page.getByRole('tab', { name }).boundingBox();
  return (box?.x ?? NaN) + (box?.width ?? NaN) / 2;
}

test('acceptance check 12: the layout flips with the language, without a restart', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer), language: null });
  const launchTime = await page.evaluate(() => performance.timeOrigin);
  expect(await getTabCenter(page, 'الرئيسية')).toBeGreaterThan(await getTabCenter(page, 'حسابي'));

  await page.getByRole('button', { name: 'اللغة' }).click();
  await captureScreen(page, 'account-language');
  await page.getByRole('radio', { name: 'English' }).click();
  expect(await getTabCenter(page, 'Home')).toBeLessThan(await getTabCenter(page, 'Account'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  expect(await getTabCenter(page, 'الرئيسية')).toBeGreaterThan(await getTabCenter(page, 'حسابي'));
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(launchTime);
});

test('the name and the language are saved to the account', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  const page = await openApp('/account', { user });
  await expect(page.getByText('Sell on Sabat')).toBeVisible();
  await captureScreen(page, 'account');

  await page.getByRole('button', { name: 'Edit name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Renamed Customer');
  await captureScreen(page, 'account-name');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Renamed Customer')).toBeVisible();
  await expect
    .poll(async () => (await getProfile({ client: user.client })).data)
    .toMatchObject({ name: 'Renamed Customer', locale: 'en' });
});

test('a captain who works for two vendors switches among all modes', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.captain);
  for (const vendor of [RESTAURANT, GROCERY]) {
    const { client } = await server.signIn(vendor.ownerPhone);
    await addStaffMember({ client, path: { vendor_id: vendor.id }, body: { phone: user.phone } });
  }
  const page = await openApp('/', { user });

  await switchMode(page, RESTAURANT.name);
  await expect(page.getByRole('tab', { name: 'Menu' })).toBeVisible();
  await switchMode(page, GROCERY.name);
  await expect(page.getByRole('tab', { name: 'Catalog' })).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await captureScreen(page, 'account-vendor');
  await switchMode(page, 'Captain');
  await expect(page.getByRole('tab', { name: 'Earnings' })).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await captureScreen(page, 'account-captain');
  await switchMode(page, 'Customer Order');

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('signing out removes the account from the phone', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['language']);
});
