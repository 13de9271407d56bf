import type { Page } from '@playwright/test';

import { createAddress } from '@/lib/api/generated';

import { acceptNextOffer, startCaptainShift } from './support/captain';
import { HOME_ADDRESS } from './support/demoData';
import { expect, test } from './support/fixtures';
import { clickButton, confirmLocation } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

const RECEIVER_PHONE = '+201200000002';

function getStop(page: Page, name: 'From' | 'To') {
  return page.getByRole('group', { name, exact: true });
}

async function fillParcel(page: Page, weight: string): Promise<void> {
  await clickButton(getStop(page, 'To'), 'Choose on the map');
  await page.getByRole('checkbox', { name: 'Downtown' }).click();
  await confirmLocation(page);
  await page.getByLabel('Receiver’s name').fill('Receiver');
  await page.getByLabel('Receiver’s mobile').fill('٠١٢٠٠٠٠٠٠٠٢');
  await page.getByRole('radio', { name: 'Medium' }).click();
  await page.getByLabel('Weight').fill(weight);
  await page.getByLabel('What’s inside?').fill('Books');
}

test('a customer sends a parcel and follows it to delivery', async ({ openApp, server }) => {
  const page = await openApp('/parcel', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(page.getByRole('button', { name: /^From: .*Demo Customer/ })).toBeVisible();
  await captureScreen(page, 'parcel-form');
  await fillParcel(page, '٢٫٥');
  await expect(page.getByText('Size surcharge')).toBeVisible();
  await captureScreen(page, 'parcel-estimate');
  await clickButton(page, /^Continue/);
  await expect(page.getByText('Cash on delivery')).toBeVisible();
  await captureScreen(page, 'checkout-parcel');
  await clickButton(page, /^Place order/);
  await page.waitForURL('/orders/*');

  const captain = await startCaptainShift(server, HOME_ADDRESS);
  await acceptNextOffer(captain, HOME_ADDRESS);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await captureScreen(page, 'tracking-parcel');
  const captainPage = await openApp('/captain', { user: captain, mode: { role: 'captain' } });
  await clickButton(captainPage, 'I’ve picked it up');
  await clickButton(captainPage, 'I have the cash');
  await clickButton(captainPage, 'I’ve delivered it');
  await clickButton(captainPage, 'Finish the job');

  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await expect.poll(() => server.listSmsMessages(RECEIVER_PHONE)).toHaveLength(1);
  await page.goto('/parcel');
  await expect(page.getByLabel('Weight')).toHaveValue('');
});

test('a 20.1 kg parcel is refused at the weight field', async ({ openApp, server }) => {
  const page = await openApp('/parcel', { user: await server.signIn(DEMO_PHONES.customer) });
  await fillParcel(page, '20.1');

  await clickButton(page, /^Continue/);

  await expect(page.getByText('Must be 20 or less.')).toBeVisible();
  await expect(page.getByLabel('Weight')).toBeFocused();
  await captureScreen(page, 'parcel-overweight');
});

test('a parcel that goes over 60 km cannot continue', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  await createAddress({ client: user.client, body: { label: 'Coast', text: 'Corniche', lat: 31.2, lng: 29.92 } });
  const page = await openApp('/parcel', { user });

  await clickButton(getStop(page, 'To'), 'My addresses');
  await page.getByRole('radio', { name: 'Coast' }).click();

  await expect(page.getByText('We deliver up to 60 km.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a receiver’s draft survives a restart', async ({ openApp, server }) => {
  const page = await openApp('/parcel', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.getByLabel('Receiver’s name').fill('Other Party');
  await page.getByRole('checkbox', { name: 'I’m receiving' }).click();

  await expect(page.getByRole('button', { name: /^To: .*Demo Customer/ })).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Sender’s name')).toHaveValue('Other Party');
  await clickButton(page, /^To: /);
  await expect(page.getByLabel('Receiver’s mobile')).toHaveValue('01000000001');
});
