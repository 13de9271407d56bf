import type { Locator, Page } from '@playwright/test';

import { createAddress, updateProfile } from '@/lib/api/generated';

import {
  AMOXICILLIN,
  BASMATI_RICE,
  GROCERY,
  KOSHARY,
  PARACETAMOL,
  PHARMACY,
  RESTAURANT,
  RICE_PUDDING,
} from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

async function getLeftEdge(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.x ?? NaN;
}

async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 600);
}

test('a customer goes from Home to a cart with chosen options, which survives a restart', async ({
  openApp,
  server,
}) => {
  const page = await openApp('/', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(page.getByRole('button', { name: 'Wallet EGP 250' })).toBeVisible();
  await captureScreen(page, 'home');
  await page.getByRole('button', { name: 'Food', exact: true }).click();
  await expect(page.getByText(/places deliver to you/)).toBeVisible();
  await captureScreen(page, 'vendor-list');
  await page.getByRole('checkbox', { name: 'Filter' }).click();
  await page.getByRole('checkbox', { name: 'Koshary' }).click();
  await captureScreen(page, 'vendor-filters');
  await page.getByRole('button', { name: 'Show results' }).click();
  await page.getByRole('button', { name: RESTAURANT.name }).click();

  await page.getByRole('button', { name: `Add ${KOSHARY.name}`, exact: true }).click();
  await expect(page.getByRole('button', { name: /^Choose / })).toBeDisabled();
  await page.getByRole('radio', { name: 'Large' }).click();
  await captureScreen(page, 'product-options');
  await page.getByRole('checkbox', { name: 'Crispy onions' }).click();
  await page.getByLabel('Note (optional)').fill('No chilli');
  await page.getByRole('button', { name: 'Add to cart EGP 83' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'vendor-restaurant');
  await page.getByRole('button', { name: `Add ${RICE_PUDDING.name}`, exact: true }).click();
  await page.getByRole('button', { name: '2 View cart EGP 123' }).click();
  await expect(page).toHaveURL('/cart');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Koshary Large · Crispy onions No chilli EGP 83' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go to checkout EGP 123' })).toBeEnabled();
  await captureScreen(page, 'cart');
});

test('adding from another vendor asks before clearing the cart', async ({ openApp, server }) => {
  const page = await openApp(`/vendors/${GROCERY.id}?productId=${BASMATI_RICE.id}`, {
    user: await server.signIn(DEMO_PHONES.customer),
  });
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.goto(`/vendors/${PHARMACY.id}?productId=${AMOXICILLIN.id}`);
  await expect(page.getByRole('button', { name: 'Add to my medicines' })).toBeVisible();
  await captureScreen(page, 'product-medicine');

  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByText(`Your cart has items from ${GROCERY.name}.`)).toBeVisible();
  await captureScreen(page, 'cart-switch');
  await page.getByRole('button', { name: 'Start a new cart' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'vendor-pharmacy');
  await page.getByRole('button', { name: '1 View cart EGP 120' }).click();
  await expect(page.getByRole('heading', { name: 'Your cart' })).toBeVisible();
  await page.getByRole('button', { name: `Decrease ${AMOXICILLIN.name}` }).click();
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await captureScreen(page, 'cart-empty');
});

test('the open badge shows the vendor’s hours', async ({ openApp, server }) => {
  const page = await openApp(`/vendors/${PHARMACY.id}`, { user: await server.signIn(DEMO_PHONES.customer) });

  await page.getByRole('button', { name: 'Open 24 hours' }).click();

  await expect(page.getByText('Saturday')).toBeVisible();
  await captureScreen(page, 'vendor-hours');
});

test('a scrolled catalog is searched from its compact bar', async ({ openApp, server }) => {
  const page = await openApp(`/vendors/${PHARMACY.id}`, { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(page.getByText(PARACETAMOL.name)).toBeVisible();
  await scrollDown(page);
  await expect(page.getByRole('checkbox', { name: 'All', exact: true })).toHaveCount(2);
  await captureScreen(page, 'vendor-scrolled');

  await page
    .getByRole('button', { name: `Search in ${PHARMACY.name}` })
    .last()
    .click();
  await page.getByRole('searchbox').fill('amoxicilin');

  await expect(page.getByText(PARACETAMOL.name)).toBeHidden();
  await expect(page.getByText(AMOXICILLIN.name)).toBeVisible();
  await captureScreen(page, 'vendor-search');
});

test('section chips start on the right in Arabic, and both ends are reachable', async ({ openApp, server }) => {
  const page = await openApp(`/vendors/${GROCERY.id}`, {
    user: await server.signIn(DEMO_PHONES.customer),
    language: 'ar',
  });
  const chips = page.getByRole('checkbox');
  await expect(chips.first()).toBeInViewport({ ratio: 1 });
  await expect(chips.last()).not.toBeInViewport();
  expect(await getLeftEdge(chips.first())).toBeGreaterThan(await getLeftEdge(chips.nth(1)));

  await chips.last().click();

  await expect(chips.last()).toBeChecked();
  await expect(chips.last()).toBeInViewport({ ratio: 0.9 });
});

test('a customer without an address is asked for one', async ({ openApp, server }) => {
  const user = await server.signIn('+201011112222');
  await updateProfile({ client: user.client, body: { name: 'New Customer' } });
  const page = await openApp('/', { user });
  await expect(page.getByRole('button', { name: 'Where should we deliver?' })).toBeVisible();
  await captureScreen(page, 'home-no-address');
  await page.getByRole('button', { name: 'Pharmacy' }).click();
  await captureScreen(page, 'vendor-list-no-address');

  await page.getByRole('button', { name: 'Add your address' }).click();

  await expect(page).toHaveURL('/addresses/edit');
});

test('switching language keeps the cart', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  const page = await openApp(`/vendors/${GROCERY.id}?productId=${BASMATI_RICE.id}`, { user, language: null });
  await page.getByRole('button', { name: 'ضيف للسلة' }).click();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('tab', { name: 'حسابي' }).click();

  await page.getByRole('button', { name: 'اللغة' }).click();
  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('button', { name: 'Cart (1)' })).toBeVisible();
});

test('a line is edited in the cart', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  const page = await openApp(`/vendors/${RESTAURANT.id}?productId=${KOSHARY.id}`, { user });
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.goto('/cart');

  await page.getByRole('button', { name: 'Koshary Large' }).click();
  await page.getByRole('radio', { name: 'Small' }).click();
  await page.getByRole('button', { name: 'Update' }).click();

  await expect(page.getByRole('button', { name: 'Koshary Small EGP 45' })).toBeVisible();
});

test('a vendor out of range says so and offers the other addresses', async ({ openApp, server }) => {
  const user = await server.signIn('+201011112222');
  await updateProfile({ client: user.client, body: { name: 'New Customer' } });
  const alexandria = { label: 'Beach', text: 'Corniche', building: '1', lat: 31.2001, lng: 29.9187 };
  await createAddress({ client: user.client, body: alexandria });
  const page = await openApp(`/vendors/${GROCERY.id}`, { user });
  await expect(page.getByText('This place doesn’t deliver to your address.')).toBeVisible();
  await captureScreen(page, 'vendor-out-of-range');

  await page.getByRole('button', { name: 'Change address' }).click();

  await expect(page.getByRole('radio', { name: 'Beach' })).toBeVisible();
});
