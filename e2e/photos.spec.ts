import { getProfile } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { addPhoto, clickButton, confirmLocation } from './support/forms';
import { DEMO_PHONES } from './support/testServer';

test('a failed upload is retried from its thumbnail', async ({ openApp, server }) => {
  const page = await openApp('/listings/edit', { user: await server.signIn(DEMO_PHONES.customer) });
  await page.route('**/images', (route) => route.abort(), { times: 1 });
  await addPhoto(page, 'Photos');

  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.url().endsWith('/images') && candidate.request().method() === 'POST'),
    clickButton(page, 'Upload again'),
  ]);

  expect(response.status()).toBe(201);
});

test('a rental is published with its second photo moved to the front', async ({ openApp, server }) => {
  const owner = await server.signIn(DEMO_PHONES.rentals);
  const vendorId = (await getProfile({ client: owner.client })).data.vendors[0]!.id;
  const page = await openApp(`/listings/edit?vendorId=${vendorId}`, {
    user: owner,
    mode: { role: 'vendor', vendorId },
  });
  const uploadedIds: string[] = [];
  for (let count = 0; count < 2; count++) {
    const upload = page.waitForResponse((response) => response.url().endsWith('/images') && response.status() === 201);
    await addPhoto(page, 'Photos');
    uploadedIds.push((await (await upload).json()).id);
  }
  await page.getByLabel('Title').fill('Family van');
  await page.getByLabel('Price', { exact: true }).fill('2000');
  await clickButton(page, 'Choose on the map');
  await page.getByRole('checkbox', { name: 'Zamalek' }).click();
  await confirmLocation(page);

  await clickButton(page, 'Make this the first photo');
  const [request] = await Promise.all([
    page.waitForRequest((candidate) => candidate.url().endsWith('/listings') && candidate.method() === 'POST'),
    clickButton(page, 'Publish'),
  ]);

  expect(request.postDataJSON().photo_ids).toEqual(uploadedIds.reverse());
  await expect(page.getByRole('button', { name: 'Availability' })).toBeVisible();
});
