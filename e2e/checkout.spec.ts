import type { Page } from '@playwright/test';

import { advanceJob, createAddress, updateProfile } from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './support/captain';
import { AMOXICILLIN, BASMATI_RICE, GROCERY, PHARMACY } from './support/demoData';
import { expect, test } from './support/fixtures';
import { addPhoto } from './support/forms';
import { completeCardPage, createOrder, prepareOrder } from './support/orders';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer, type TestUser } from './support/testServer';

const GROCERY_PATH = `/vendors/${GROCERY.id}`;

async function openCheckout(page: Page, quantity: number) {
  await page.getByRole('button', { name: `Add ${BASMATI_RICE.name}` }).click();
  for (let count = 1; count < quantity; count++) {
    await page.getByRole('button', { name: `Increase ${BASMATI_RICE.name}` }).click();
  }
  await page.getByRole('button', { name: /View cart/ }).click();
  await page.getByRole('button', { name: /checkout/i }).click();
  await expect(page.getByText('Payment summary')).toBeVisible();
}

async function choosePayment(page: Page, method: string) {
  await page.getByRole('button', { name: /Cash on delivery/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${method}`) }).click();
}

function findAmountLine(page: Page, label: string | RegExp) {
  return page.getByText(label, { exact: true }).filter({ visible: true }).locator('..');
}

function clickPlaceOrder(page: Page) {
  return page.getByRole('button', { name: /Place order/ }).click();
}

/** A delivered order whose total is between 3,000 and 3,010 earns 300 points. */
async function earn300Points(server: TestServer, customer: TestUser) {
  const lines = [{ product_id: BASMATI_RICE.id, quantity: 29 }];
  const { data: address } = await createAddress({
    client: customer.client,
    body: { label: 'Work', text: 'Old Cairo', building: '1', lat: GROCERY.lat - 0.0526, lng: GROCERY.lng },
  });
  const content = { type: 'vendor', vendor_id: GROCERY.id, address_id: address.id, lines } as const;
  const { id } = await createOrder(customer, { content });
  await prepareOrder(await server.signIn(GROCERY.ownerPhone), id, GROCERY.id);
  const captain = await startCaptainShift(server, GROCERY);
  await acceptNextOffer(captain, GROCERY);
  for (const status of ['picked_up', 'delivered'] as const) {
    await advanceJob({ client: captain.client, path: { order_id: id }, body: { status } });
  }
  return captain;
}

test('acceptance check 2: a grocery cart of 200 EGP at 4 km by road totals 229', async ({ openApp, server }) => {
  const customer = await server.signIn('+201012345678');
  const body = { label: 'Home', text: 'Test Street', building: '12', lat: 30.0624, lng: 31.2357 };
  await createAddress({ client: customer.client, body });
  const page = await openApp(GROCERY_PATH, { user: customer });

  await openCheckout(page, 2);

  await expect(findAmountLine(page, 'Delivery (4 km)')).toHaveText(/EGP 25$/);
  await expect(findAmountLine(page, 'Service fee')).toHaveText(/EGP 4$/);
  await expect(findAmountLine(page, 'Total')).toHaveText(/EGP 229$/);
  await captureScreen(page, 'checkout');
});

test('acceptance check 3: 300 points on a 100 EGP subtotal take off 15 EGP, under a cap of 20', async ({
  openApp,
  server,
}) => {
  const customer = await server.signIn(DEMO_PHONES.customer);
  await earn300Points(server, customer);
  const page = await openApp(GROCERY_PATH, { user: customer });
  await openCheckout(page, 1);

  await page.getByRole('switch', { name: /Use 300 points/ }).click();

  await expect(findAmountLine(page, 'Points discount')).toHaveText(/−EGP 15$/);
  await expect(page.getByText(/up to 20% of the subtotal: EGP 20 \(400 points\)/)).toBeVisible();
  await captureScreen(page, 'checkout-points');
  await clickPlaceOrder(page);
  await expect(page).toHaveURL(/\/orders\//);
  await page.goto('/points');
  await expect(page.getByRole('button', { name: /Used on an order.*300/ })).toBeVisible();
  await captureScreen(page, 'points');
});

test('acceptance check 11: offline, Place order is disabled and the banner is shown', async ({ openApp, server }) => {
  const page = await openApp(GROCERY_PATH, { user: await server.signIn(DEMO_PHONES.customer) });
  await page.getByRole('button', { name: `Add ${BASMATI_RICE.name}` }).click();
  await page.getByRole('button', { name: /View cart/ }).click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /checkout/i }).click();

  await expect(page.getByRole('alert').filter({ hasText: 'You’re offline' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Place order/ })).toBeDisabled();
  await captureScreen(page, 'checkout-offline');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /Place order/ })).toBeEnabled();
});

test('a short wallet is split with cash', async ({ openApp, server }) => {
  const page = await openApp(GROCERY_PATH, { user: await server.signIn(DEMO_PHONES.customer) });
  await openCheckout(page, 3);

  await choosePayment(page, 'Wallet');
  await page.getByRole('checkbox', { name: 'Cash', exact: true }).click();
  await page.getByRole('checkbox', { name: 'EGP 200' }).click();
  await captureScreen(page, 'checkout-payment');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(/EGP 250 from the wallet \+ EGP [\d.]+ cash · Change for EGP 200/)).toBeVisible();
  await clickPlaceOrder(page);

  await expect(page).toHaveURL(/\/orders\//);
  await page.goto('/wallet');
  await expect(page.getByRole('button', { name: /Order payment.*Tahrir Market.*−EGP 250/ })).toBeVisible();
  await captureScreen(page, 'wallet');
});

test('an order is scheduled for tomorrow', async ({ openApp, server }) => {
  const page = await openApp(GROCERY_PATH, { user: await server.signIn(DEMO_PHONES.customer) });
  await openCheckout(page, 1);

  await page.getByRole('button', { name: /As soon as possible/ }).click();
  await page.getByRole('checkbox', { name: 'Tomorrow' }).click();
  await captureScreen(page, 'checkout-schedule');
  await page.getByRole('checkbox', { name: /^2:30.pm/ }).click();
  await expect(page.getByRole('button', { name: /Tomorrow · 2:30.pm/ })).toBeVisible();
  await clickPlaceOrder(page);

  await expect(page).toHaveURL(/\/orders\//);
});

test('a note is shown on the placed order', async ({ openApp, server }) => {
  const page = await openApp(GROCERY_PATH, { user: await server.signIn(DEMO_PHONES.customer) });
  await openCheckout(page, 1);

  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note for the store' }).fill('Paper bags, please');
  await captureScreen(page, 'checkout-note');
  await page.getByRole('button', { name: 'Done' }).click();
  await clickPlaceOrder(page);

  await expect(page.getByText('Your note: Paper bags, please')).toBeVisible();
});

test('a prescription medicine needs a photo before the order is placed', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  const page = await openApp(`/vendors/${PHARMACY.id}?productId=${AMOXICILLIN.id}`, { user });
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.goto('/checkout');
  await expect(page.getByRole('button', { name: 'Add your prescription' })).toBeDisabled();
  await captureScreen(page, 'checkout-prescription');

  await addPhoto(page, 'Prescription');

  await expect(page.getByRole('button', { name: 'Place order' })).toBeEnabled();
});

test('checkout asks a customer without an address for one', async ({ openApp, server }) => {
  const user = await server.signIn('+201012345678');
  await updateProfile({ client: user.client, body: { name: 'New Customer' } });
  const page = await openApp(`${GROCERY_PATH}?productId=${BASMATI_RICE.id}`, { user });
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.goto('/checkout');
  const button = page.getByRole('button', { name: 'Add your address' });
  await expect(button).toBeVisible();
  await captureScreen(page, 'checkout-no-address');

  await button.click();

  await expect(page).toHaveURL('/addresses/edit');
});

test.describe('card', () => {
  async function placeCardOrder(page: Page, outcome: string) {
    await openCheckout(page, 1);
    await choosePayment(page, 'Card');
    await page.getByRole('button', { name: 'Done' }).click();
    await completeCardPage(page, () => clickPlaceOrder(page), outcome);
  }

  test('a decline is followed by cash', async ({ openApp, server }) => {
    const page = await openApp(GROCERY_PATH, { user: await server.signIn(DEMO_PHONES.customer) });

    await placeCardOrder(page, 'Decline');
    await expect(page.getByText('The card was declined')).toBeVisible();
    await captureScreen(page, 'payment-declined');
    await page.getByRole('button', { name: 'Switch to cash' }).click();

    await expect(page).toHaveURL(/\/orders\//);
    const vendorPage = await openApp('/notifications', { user: await server.signIn(GROCERY.ownerPhone) });
    await expect(vendorPage.getByText(/New order \d+/)).toBeVisible();
  });

  test('a timeout cancels the order after 10 minutes', async ({ openApp, server }) => {
    const page = await openApp(GROCERY_PATH, { user: await server.signIn(DEMO_PHONES.customer) });

    await placeCardOrder(page, 'Time out');
    await expect(page.getByText('The payment didn’t go through')).toBeVisible();
    await server.advanceClock(600);

    await page.goto('/notifications');
    await expect(page.getByText('It wasn’t paid in time.')).toBeVisible();
  });

  test('a top-up raises the balance', async ({ openApp, server }) => {
    const page = await openApp('/wallet', { user: await server.signIn(DEMO_PHONES.customer) });
    await page.getByRole('button', { name: 'Top up by card' }).click();
    await page.getByLabel('Amount').fill('١٥٠');
    await captureScreen(page, 'wallet-top-up');

    await completeCardPage(page, () => page.getByRole('button', { name: 'Continue to payment' }).click(), 'Approve');
    await expect(page.getByText('Payment received')).toBeVisible();
    await captureScreen(page, 'payment-received');
    await page.getByRole('button', { name: 'Back to wallet' }).click();

    await expect(page.getByText('Available balance').locator('..')).toContainText('EGP 400');
  });
});

test('a delivery appears in the earnings of its captain and its vendor', async ({ openApp, server }) => {
  const captain = await earn300Points(server, await server.signIn(DEMO_PHONES.customer));
  const vendor = await server.signIn(GROCERY.ownerPhone);

  const captainPage = await openApp('/captain/earnings', { user: captain, mode: { role: 'captain' } });
  const vendorPage = await openApp('/staff/sales', { user: vendor, mode: { role: 'vendor', vendorId: GROCERY.id } });

  await expect(captainPage.getByText('Cash you owe Sabat').locator('../..')).toContainText('EGP 2,958');
  await expect(vendorPage.getByText('Earned today').locator('..')).toContainText('EGP 2,900');
  await captureScreen(captainPage, 'captain-earnings');
  await captureScreen(vendorPage, 'vendor-sales');
});
