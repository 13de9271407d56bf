import type { Page } from '@playwright/test';

import { createAddress, listAddresses } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { clickButton, confirmLocation } from './support/forms';
import { captureScreen } from './support/screenshots';

const NEW_PHONE = '+201001234567';
const HOME = { label: 'Home', text: 'Brazil Street', lat: 30.0609, lng: 31.2197, building: '12', floor: '4', apt: '8' };
const WORK = { label: 'Work', text: 'Road 9', lat: 29.9602, lng: 31.2569, building: '40' };

async function dragMap(page: Page, distance: number): Promise<void> {
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(100 + distance, 300, { steps: 4 });
  await page.mouse.up();
}

test('acceptance check 1: a new user adds an address, and Home shows zero points and an empty wallet', async ({
  openApp,
  server,
}) => {
  const page = await openApp('/');
  await page.getByLabel('Mobile number').fill('01001234567');
  await clickButton(page, 'Send code');
  await expect(page.getByLabel('Verification code').first()).toBeFocused();
  const [message] = await server.listSmsMessages(NEW_PHONE);
  await page.keyboard.type(message?.code ?? '');
  await page.getByRole('textbox', { name: 'Name' }).fill('New Customer');
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Add your address' }).first().click();
  await page.getByRole('checkbox', { name: 'Zamalek' }).click();
  await captureScreen(page, 'address-picker');
  await clickButton(page, 'Confirm location');
  await page.getByLabel('Building').fill('12');
  await captureScreen(page, 'address-form');
  await clickButton(page, 'Save address');

  await expect(page.getByRole('button', { name: 'Home · Zamalek' })).toBeVisible();
  await expect(page.getByText('0 points', { exact: true })).toBeVisible();
  await expect(page.getByText('EGP 0', { exact: true })).toBeVisible();
});

test('with location denied, an address is found by search and becomes the selected one', async ({
  openApp,
  server,
}) => {
  const user = await server.signIn(NEW_PHONE);
  await createAddress({ client: user.client, body: HOME });
  const page = await openApp('/', { user });
  await page.evaluate(() => (globalThis.sabatDeniedPermissions = ['location']));
  await clickButton(page, /Home · Zamalek/);
  await captureScreen(page, 'address-sheet');
  await clickButton(page, 'Add a new address');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'address-picker-denied');

  await page.getByRole('searchbox', { name: 'Street, area or landmark' }).fill('maadi');
  const result = page.getByRole('button', { name: /^Maadi/ }).first();
  await expect(result).toBeVisible();
  await captureScreen(page, 'address-search');
  await result.click();
  await clickButton(page, 'Confirm location');
  await clickButton(page, 'Save address');

  await expect(page.getByRole('button', { name: 'Work · Maadi' })).toBeVisible();
});

test('a user outside Egypt is told so and saves an address in a suggested district', async ({ openApp, server }) => {
  const page = await openApp('/addresses', { user: await server.signIn(NEW_PHONE) });
  await page.evaluate(() => (globalThis.sabatPosition = { lat: 51.5072, lng: -0.1276 }));
  await expect(page.getByText('No addresses yet')).toBeVisible();
  await captureScreen(page, 'addresses-empty');
  await clickButton(page, 'Add a new address');
  await expect(page.getByText(/You seem to be outside Egypt/)).toBeVisible();
  await captureScreen(page, 'address-picker-outside');

  await page.getByRole('checkbox', { name: 'Dokki' }).click();
  await clickButton(page, 'Confirm location');
  await clickButton(page, 'Save address');

  await expect(page.getByRole('heading', { name: 'Home · Dokki' })).toBeVisible();
});

test('an edit saves a dragged pin and a recipient, and keeps the typed street', async ({ openApp, server }) => {
  const user = await server.signIn(NEW_PHONE);
  await createAddress({ client: user.client, body: HOME });
  const page = await openApp('/addresses', { user });
  await clickButton(page, 'Edit Home');

  await clickButton(page, 'Move pin');
  await page.getByRole('button', { name: 'Confirm location' }).hover();
  await dragMap(page, 50);
  await confirmLocation(page);
  await page.getByRole('switch').click();
  await page.getByLabel('Recipient’s name').fill('Parent');
  await page.getByLabel('Recipient’s mobile').fill('٠١١٢٣٤٥٦٧٨٩');
  await captureScreen(page, 'address-recipient');
  await clickButton(page, 'Save address');

  await expect(page.getByText(/Parent.*0112 345 6789/)).toBeVisible();
  const [address] = (await listAddresses({ client: user.client })).data;
  expect(address?.text).toBe('Brazil Street');
  expect(address?.lng).toBeCloseTo(31.21906, 4);
});

test('deleting the selected address selects the remaining one', async ({ openApp, server }) => {
  const user = await server.signIn(NEW_PHONE);
  for (const body of [HOME, WORK]) await createAddress({ client: user.client, body });
  const page = await openApp('/addresses', { user });
  await clickButton(page, 'Deliver here');
  await captureScreen(page, 'addresses');

  await clickButton(page, 'Delete Work');
  await captureScreen(page, 'address-delete');
  await clickButton(page, 'Delete address');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: /·/ })).toHaveText(['Home · Zamalek']);
  await expect(page.getByText('Delivering here')).toBeVisible();
});
