import { getProfile } from '@/lib/api/generated';

import { expect, test } from './support/fixtures';
import { createOrder } from './support/orders';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

test('a customer deletes the account, and the number starts again as a new user', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  const page = await openApp('/account', { user });

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('is still in your wallet')).toBeVisible();
  await captureScreen(page, 'delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'delete-account-confirmation');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  const { client } = await server.signIn(DEMO_PHONES.customer);
  expect((await getProfile({ client })).data).toMatchObject({ wallet_balance: '0.00', points: 0 });
});

test('an order in progress blocks deletion and leads to the orders', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  await createOrder(user);
  const page = await openApp('/settings/delete-account', { user });

  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await captureScreen(page, 'delete-account-blocked');
  await page.getByRole('button', { name: 'You have an order in progress' }).click();

  await expect(page).toHaveURL('/orders');
});

test('an owner is told that the business closes', async ({ openApp, server }) => {
  const page = await openApp('/settings/delete-account', { user: await server.signIn(DEMO_PHONES.restaurant) });

  await expect(page.getByText('Closes for good, and its team loses access.')).toBeVisible();
  await captureScreen(page, 'delete-account-owner');
});
