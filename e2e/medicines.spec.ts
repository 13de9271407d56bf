import { addChronicMedicine } from '@/lib/api/generated';

import { PARACETAMOL, PHARMACY } from './support/demoData';
import { expect, test } from './support/fixtures';
import { clickButton } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

test('a saved product is reordered into the cart', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  await addChronicMedicine({ client: user.client, body: { name: 'Vitamin D 5000', interval_days: '60' } });
  const page = await openApp(`/medicines?productId=${PARACETAMOL.id}`, { user });
  await expect(page.getByLabel('Medicine', { exact: true })).toHaveValue(PARACETAMOL.name);
  await page.getByRole('checkbox', { name: '30 days' }).click();
  await page.getByLabel('Days left now (optional)').fill('٢');
  await captureScreen(page, 'medicine-form');
  await clickButton(page, 'Save');
  const card = page.getByRole('group', { name: PARACETAMOL.name });
  await expect(card).toContainText('2 days left');
  await captureScreen(page, 'medicines');

  await clickButton(card, 'Reorder');

  await expect(page).toHaveURL(/\/cart/);
  await expect(page.getByRole('button', { name: `Increase ${PARACETAMOL.name}` })).toBeVisible();
});

test('a typed medicine that is linked to a suggested product is reordered into the cart', async ({
  openApp,
  server,
}) => {
  const page = await openApp('/medicines', { user: await server.signIn(DEMO_PHONES.customer) });
  await clickButton(page, /Add a medicine/);
  await page.getByLabel('Medicine', { exact: true }).fill('paracet');
  const suggestion = page.getByRole('button', { name: PARACETAMOL.name }).filter({ hasText: PHARMACY.name });
  await expect(suggestion).toBeVisible();
  await captureScreen(page, 'medicine-suggestions');
  await suggestion.click();
  await page.getByRole('checkbox', { name: '30 days' }).click();
  await clickButton(page, 'Save');

  await clickButton(page, 'Reorder');

  await expect(page.getByRole('button', { name: `Increase ${PARACETAMOL.name}` })).toBeVisible();
});

test('a new phone schedules the reminder, and deleting the medicine removes it', async ({ openApp, server }) => {
  const user = await server.signIn(DEMO_PHONES.customer);
  await addChronicMedicine({ client: user.client, body: { name: 'Vitamin D 5000', interval_days: '30' } });
  const page = await openApp('/medicines', { user });
  const countReminders = () => page.evaluate(() => globalThis.sabatNotifications.reminders.medicines?.length);
  await expect.poll(countReminders).toBe(1);

  await clickButton(page, 'Edit Vitamin D 5000');
  await clickButton(page, 'Delete');
  await clickButton(page.getByRole('dialog', { name: 'Delete this medicine?' }), 'Delete');

  await expect(page.getByText('Never run out')).toBeVisible();
  await expect.poll(countReminders).toBe(0);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'medicines-empty');
});
