import type { Page } from '@playwright/test';

import { type ApprovalStatus, getCaptainApplication, getProfile, getVendorApplication } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { addPhoto, clickButton, confirmLocation } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES, type TestServer } from './support/testServer';

const NEW_PHONE = '+201001234567';

async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function reviewCaptain(
  server: TestServer,
  captainId: string,
  decision: { status: ApprovalStatus; reason?: string },
) {
  const { access_token } = await server.createLogin(DEMO_PHONES.admin);
  const response = await fetch(`${server.url}/admin/captains/${captainId}/review`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${access_token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(decision),
  });
  expect(response.status).toBe(200);
}

test('a customer applies as a vendor step by step', async ({ openApp, server }) => {
  const user = await server.signIn(NEW_PHONE);
  const page = await openApp('/account', { user });
  await clickButton(page, /Sell on Sabat/);

  await page.getByRole('radio', { name: 'Grocery' }).click();
  await captureScreen(page, 'apply-category');
  await clickButton(page, 'Continue');

  await page.getByLabel('Name in Arabic').fill('مخبز الحي');
  await page.getByLabel('Business mobile').fill('123');
  await page.getByRole('checkbox', { name: 'Bakery' }).click();
  await clickButton(page, 'Continue');
  await expect(page.getByText(/Enter an Egyptian mobile number/)).toBeVisible();
  await captureScreen(page, 'apply-identity');
  await page.getByLabel('Business mobile').fill('٠١٠٠١٢٣٤٥٦٧');
  await clickButton(page, 'Continue');

  await clickButton(page, 'Choose on the map');
  await page.getByRole('checkbox', { name: 'Zamalek' }).click();
  await confirmLocation(page);
  await page.getByLabel('Street address').fill('12 Brazil Street');
  await page.getByLabel('Delivery range').fill('٢٫٥');
  await captureScreen(page, 'apply-area');
  await clickButton(page, 'Continue');

  await clickButton(page, /Friday/);
  await page.getByRole('checkbox', { name: 'Closed' }).click();
  await clickButton(page, 'Done');
  await captureScreen(page, 'apply-hours');
  await clickButton(page, 'Continue');

  await clickButton(page, 'Send application');
  await expect(page.getByText('Add a photo of your licence.')).toBeVisible();
  await addPhoto(page, 'Business licence');
  await captureScreen(page, 'apply-photos');
  await clickButton(page, 'Send application');

  await expectHeading(page, 'Under review');
  await captureScreen(page, 'apply-pending');
  const { vendors } = (await getProfile({ client: user.client })).data;
  const { data } = await getVendorApplication({ client: user.client, path: { vendor_id: vendors[0]?.id ?? '' } });
  expect(data).toMatchObject({ category: 'grocery', tags: ['bakery'], radius_km: 2.5, district_en: 'Zamalek' });
  expect(data.open_hours.map(({ weekday }) => weekday)).toEqual([0, 1, 2, 3, 5, 6]);
  await clickButton(page, 'OK');
  await expect(page.getByRole('button', { name: /مخبز الحي/ })).toBeVisible();
});

test('a customer applies as a captain', async ({ openApp, server }) => {
  const user = await server.signIn(NEW_PHONE);
  const page = await openApp('/apply/captain', { user });

  await page.getByLabel('Number plate').fill('ق ط ٤٨٢');
  await addPhoto(page, 'National ID');
  await captureScreen(page, 'apply-captain');
  await clickButton(page, 'Send application');

  await expectHeading(page, 'Under review');
  const { data } = await getCaptainApplication({ client: user.client });
  expect(data).toMatchObject({ vehicle: 'motorcycle', plate: 'ق ط 482', status: 'pending' });
});

test('a rejected captain applies again, is approved and starts working', async ({ openApp, server }) => {
  const user = await server.signIn(NEW_PHONE);
  const { id } = (await getProfile({ client: user.client })).data;
  const page = await openApp('/apply/captain', { user });
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await addPhoto(page, 'National ID');
  await clickButton(page, 'Send application');
  await expectHeading(page, 'Under review');

  await reviewCaptain(server, id, { status: 'rejected', reason: 'The ID photo is blurred' });
  await expect(page.getByText('The ID photo is blurred')).toBeVisible();
  await captureScreen(page, 'apply-rejected');
  await clickButton(page, 'Edit and send again');
  await clickButton(page, 'Send application');
  await expectHeading(page, 'Under review');
  await reviewCaptain(server, id, { status: 'approved' });
  await expectHeading(page, 'You’re approved!');
  await captureScreen(page, 'apply-approved');
  await clickButton(page, 'Start working');

  await expectHeading(page, 'Ready to ride?');
});
