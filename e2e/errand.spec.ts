import type { Page } from '@playwright/test';

import { getProfile } from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './support/captain';
import { HOME_ADDRESS } from './support/demoData';
import { expect, test as base } from './support/fixtures';
import { addPhoto, clickButton, confirmLocation } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

const test = base.extend<{ customerPage: Page; openCaptainJob(): Promise<Page> }>({
  async customerPage({ openApp, server }, use) {
    await use(await openApp('/errand?text=Two%20AA%20batteries', { user: await server.signIn(DEMO_PHONES.customer) }));
  },
  async openCaptainJob({ openApp, server }, use) {
    await use(async () => {
      const captain = await startCaptainShift(server, HOME_ADDRESS);
      await acceptNextOffer(captain, HOME_ADDRESS);
      return openApp('/captain', { user: captain, mode: { role: 'captain' } });
    });
  },
});

async function openCheckout(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: '100', exact: true }).click();
  await clickButton(page, /^Continue.*EGP 118/);
}

async function placeOrder(page: Page): Promise<void> {
  await clickButton(page, /^Place order/);
  await page.waitForURL('/orders/*');
}

async function buyItems(captainPage: Page, receiptAmount: string): Promise<void> {
  await clickButton(captainPage, 'Start shopping');
  await clickButton(captainPage, 'Confirm purchase');
  await clickButton(captainPage, 'Confirm and pay');
  await clickButton(captainPage, 'Add the receipt');
  await addPhoto(captainPage, 'Receipt photo');
  await captainPage.getByLabel('Amount paid').fill(receiptAmount);
  await clickButton(captainPage, 'Send receipt');
}

test('acceptance check 9: a receipt of 130 on a budget of 100 needs approval before delivery', async ({
  customerPage,
  openCaptainJob,
}) => {
  await openCheckout(customerPage);
  await placeOrder(customerPage);
  await expect(customerPage.getByRole('button', { name: 'Cancel order' })).toBeVisible();
  const captainPage = await openCaptainJob();

  await buyItems(captainPage, '130');

  await expect(customerPage.getByText(/over your EGP 120 limit/)).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Cancel order' })).toBeHidden();
  await expect(captainPage.getByRole('button', { name: 'Waiting for approval' })).toBeDisabled();
  await expect(captainPage.getByRole('button', { name: 'I’ve delivered it' })).toBeHidden();

  await clickButton(customerPage, /^Approve/);

  await expect(captainPage.getByText('Collect EGP 148 in cash from the customer')).toBeVisible();
  await clickButton(captainPage, 'I’ve delivered it');
  await clickButton(captainPage, 'I have the cash');
  await expect(customerPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
});

test('a prepaid errand returns its surplus to the wallet', async ({ customerPage, openCaptainJob, server }) => {
  await openCheckout(customerPage);
  await clickButton(customerPage, /^Cash on delivery/);
  await customerPage.getByRole('radio', { name: 'Wallet' }).click();
  await clickButton(customerPage, 'Done');
  await placeOrder(customerPage);
  const captainPage = await openCaptainJob();

  await buyItems(captainPage, '90');
  await clickButton(captainPage, 'I’ve delivered it');
  await clickButton(captainPage, 'Finish the job');

  await expect(customerPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  const { client } = await server.signIn(DEMO_PHONES.customer);
  expect((await getProfile({ client })).data.wallet_balance).toBe('142.00');
});

test('a budget above 2,000 is refused at its field', async ({ customerPage }) => {
  await expect(customerPage.getByLabel('What should we buy?')).toHaveValue('Two AA batteries');
  await captureScreen(customerPage, 'errand-form');
  await customerPage.getByLabel('Budget').fill('2001');

  await clickButton(customerPage, 'Continue');

  await expect(customerPage.getByText('Must be 2000 or less.')).toBeVisible();
});

test('a store location adds the distance to the live total', async ({ customerPage }) => {
  await customerPage.getByLabel('Budget').fill('١٠٠');

  await clickButton(customerPage, 'Choose on the map');
  await customerPage.getByRole('checkbox', { name: 'Maadi' }).click();
  await confirmLocation(customerPage);

  await expect(customerPage.getByText(/^Delivery \([\d.]+ km\)/)).toBeVisible();
  await customerPage.getByText('Total', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(customerPage, 'errand-quote');
});
