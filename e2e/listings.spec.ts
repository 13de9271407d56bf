import type { Page } from '@playwright/test';

import { getProfile } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { addPhoto, clickButton, confirmLocation, getButton } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer } from './support/testServer';

const CAR_TITLE = 'سيدان أوتوماتيك 2024';
const BICYCLE_TITLE = 'عجلة مقاس 26';

async function signInAsRentalOwner(server: TestServer) {
  const user = await server.signIn(DEMO_PHONES.rentals);
  const vendorId = (await getProfile({ client: user.client })).data.vendors[0]!.id;
  return { user, mode: { role: 'vendor', vendorId } as const };
}

async function sendMessage(page: Page, text: string) {
  await page.getByLabel('Write a message').fill(text);
  await clickButton(page, 'Send');
  await expect(page.getByLabel('Write a message')).toHaveValue('');
}

test('a car rental request is accepted by its owner', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=rentals', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(getButton(page, CAR_TITLE)).toBeVisible();
  await captureScreen(page, 'rentals');
  await page.getByRole('checkbox', { name: 'Filter' }).click();
  await page.getByLabel('Price to').fill('١٥٠٠');
  await captureScreen(page, 'listing-filters');
  await clickButton(page, 'Show results');
  await expect(getButton(page, 'شقة مفروشة')).toBeHidden();
  await getButton(page, CAR_TITLE).click();
  await expect(page.getByText('Corniche Rentals')).toBeVisible();
  await captureScreen(page, 'listing');

  await clickButton(page, 'Request dates');
  await clickButton(page, 'Next month');
  await page.getByRole('radio', { name: /^10 / }).click();
  await page.getByRole('radio', { name: /^12 / }).click();
  await clickButton(page, 'Increase Duration');
  await expect(getButton(page, /Send request.*3,600/)).toBeEnabled();
  await captureScreen(page, 'rental-request');
  await getButton(page, 'Send request').click();
  await sendMessage(page, 'Can I pick it up at nine?');
  await expect(getButton(page, 'Call')).toBeHidden();
  await captureScreen(page, 'inquiry-customer');

  const ownerPage = await openApp('/staff', await signInAsRentalOwner(server));
  await expect(getButton(ownerPage, CAR_TITLE)).toBeVisible();
  await captureScreen(ownerPage, 'owner-listings');
  await ownerPage.getByRole('tab', { name: 'Inbox' }).click();
  await expect(getButton(ownerPage, 'Awaiting answer')).toBeVisible();
  await captureScreen(ownerPage, 'owner-inbox');
  await getButton(ownerPage, 'Awaiting answer').click();
  await sendMessage(ownerPage, 'Yes, nine is fine.');
  await captureScreen(ownerPage, 'inquiry-owner');
  await clickButton(ownerPage, 'Accept');

  await expect(page.getByText('Accepted', { exact: true })).toBeVisible();
  await expect(page.getByText('Yes, nine is fine.')).toBeVisible();
  await expect(getButton(page, 'Call')).toBeVisible();
});

test('a used item goes from creation to closed', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=used', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(getButton(page, BICYCLE_TITLE)).toBeVisible();
  await captureScreen(page, 'used');
  await getButton(page, 'Sell something').click();
  await addPhoto(page, 'Photos');
  await page.getByLabel('Title').fill('Study desk');
  await page.getByLabel('Price', { exact: true }).fill('٩٠٠');
  await captureScreen(page, 'listing-editor');
  await clickButton(page, 'Publish');
  await clickButton(page, 'Edit');
  await page.getByLabel('Price', { exact: true }).fill('850');
  await clickButton(page, 'Save');
  await expect(getButton(page, 'Availability')).toBeVisible();
  await captureScreen(page, 'listing-own');

  const buyerPage = await openApp('/listings?group=used', { user: await server.signIn(DEMO_PHONES.admin) });
  await getButton(buyerPage, /Study desk.*850/).click();
  await clickButton(buyerPage, 'Reserve it');
  await captureScreen(buyerPage, 'listing-reserve');
  await clickButton(buyerPage, 'Send request');
  await expect(buyerPage.getByText('Awaiting answer')).toBeVisible();

  await page.goto('/orders?tab=listings');
  await expect(getButton(page, 'Awaiting answer')).toBeVisible();
  await captureScreen(page, 'listings-tab');
  await getButton(page, 'Awaiting answer').click();
  await clickButton(page, 'Accept');
  await getButton(page, /Study desk.*Reserved/).click();
  await clickButton(page, 'Availability');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await captureScreen(page, 'listing-status');
  await clickButton(page, 'Save');

  await expect(getButton(buyerPage, /Study desk.*Closed/)).toBeVisible();
});

test('a rental vendor publishes a property by the month', async ({ openApp, server }) => {
  const page = await openApp('/staff', await signInAsRentalOwner(server));
  await getButton(page, 'Add a listing').click();
  await addPhoto(page, 'Photos');
  await page.getByLabel('Title').fill('Studio by the Nile');
  await page.getByRole('checkbox', { name: 'Property' }).click();
  await page.getByRole('checkbox', { name: 'By the month' }).click();
  await page.getByLabel('Price', { exact: true }).fill('12000');
  await page.getByRole('group', { name: 'Location' }).getByRole('button').click();
  await confirmLocation(page);
  await captureScreen(page, 'rental-editor');

  await clickButton(page, 'Publish');

  await expect(page.getByText('EGP 12,000 / month').filter({ visible: true })).toBeVisible();
  await expect(getButton(page, 'Availability')).toBeVisible();
});

test('a listing photo opens full screen', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=rentals', { user: await server.signIn(DEMO_PHONES.customer) });
  await getButton(page, CAR_TITLE).click();

  await getButton(page, 'Photo 1 of').click();

  await expect(page.getByRole('img', { name: 'Photos' })).not.toHaveJSProperty('naturalWidth', 0);
  await captureScreen(page, 'listing-photo');
});

test('the back button stays in view when a listing is scrolled', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=rentals', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.setViewportSize({ width: 320, height: 480 });
  await getButton(page, CAR_TITLE).click();

  await page.getByText('See it before you pay').scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: CAR_TITLE })).toHaveCount(2);
  await expect(getButton(page, 'Back')).toBeInViewport();
  await captureScreen(page, 'listing-scrolled');
});

test('a question to a seller appears in the messages', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=used', { user: await server.signIn(DEMO_PHONES.customer) });
  await getButton(page, BICYCLE_TITLE).click();
  await getButton(page, /Message$/).click();
  await expect(page.getByText('Phone numbers appear once the owner replies.')).toBeVisible();
  await captureScreen(page, 'inquiry-new');
  await sendMessage(page, 'Does it have gears?');

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await clickButton(page, 'Messages and listings');

  await expect(getButton(page, 'Does it have gears?')).toBeVisible();
  await captureScreen(page, 'listing-activity');
});

test('a listing is reported with a reason', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=used', { user: await server.signIn(DEMO_PHONES.customer) });
  await getButton(page, BICYCLE_TITLE).click();
  await clickButton(page, 'Report or block');
  await getButton(page, 'The Sabat team reviews it').click();
  await page.getByRole('radio', { name: 'Scam or fraud' }).click();
  await captureScreen(page, 'report');
  await clickButton(page, 'Send report');
  await expect(page.getByText('We’ll review your report')).toBeVisible();
});

test('a blocked seller’s listings are hidden until the block is removed', async ({ openApp, server }) => {
  const page = await openApp('/listings?group=used', { user: await server.signIn(DEMO_PHONES.customer) });
  await getButton(page, BICYCLE_TITLE).click();
  await clickButton(page, 'Report or block');
  await captureScreen(page, 'moderation-menu');
  await clickButton(page, 'Block Demo');
  await expect(page.getByText('You won’t see their listings')).toBeVisible();
  await clickButton(page, 'Block Demo');
  await expect(page.getByText('No listings found')).toBeVisible();

  await page.goto('/account');
  await clickButton(page, 'Blocked people');
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await captureScreen(page, 'blocked-people');
  await clickButton(page, 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();

  await page.goto('/listings?group=used');
  await expect(getButton(page, BICYCLE_TITLE)).toBeVisible();
});
