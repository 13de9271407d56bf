import { listProducts } from '@/lib/api/generated';

import { SECOND_PHARMACY } from './support/demoData';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

const SIMULATED_STEP_SECONDS = 15;

test.use({ hasSimulator: true });

test('a customer goes from the vendor list to a rated order', async ({ openApp, server }) => {
  const customer = await server.signIn(DEMO_PHONES.customer);
  const { data: catalog } = await listProducts({ client: customer.client, path: { vendor_id: SECOND_PHARMACY.id } });
  const product = catalog.items.find((item) => item.in_stock && !item.requires_prescription && !item.options.length);
  const page = await openApp('/', { user: customer });

  async function advanceClockUntil(text: string): Promise<void> {
    await expect(async () => {
      await server.advanceClock(SIMULATED_STEP_SECONDS);
      await expect(page.getByText(text).filter({ visible: true })).toBeVisible({ timeout: 3000 });
    }).toPass();
  }

  await page.getByRole('button', { name: 'Pharmacy', exact: true }).click();
  await page.getByRole('button', { name: SECOND_PHARMACY.name }).click();
  await page.getByRole('button', { name: `Add ${product?.name_en}`, exact: true }).click();
  await page.getByRole('button', { name: /View cart/ }).click();
  await page.getByRole('button', { name: /Go to checkout/ }).click();
  await page.getByRole('button', { name: /Place order/ }).click();
  await expect(page.getByRole('heading', { name: /^Arrives in/ })).toBeVisible();

  await advanceClockUntil('Your order is on its way');
  await expect(page.getByRole('img', { name: 'Captain’s location' })).toBeVisible();
  await advanceClockUntil('How was your order?');
  await expect(page.getByRole('button', { name: `Add ${product?.name_en} to my medicines` })).toBeVisible();
  await captureScreen(page, 'tracking-delivered');

  await page.getByRole('button', { name: 'Rate order' }).click();
  await page.getByRole('radiogroup', { name: SECOND_PHARMACY.name }).getByRole('radio', { name: '5 out of 5' }).click();
  await page.getByRole('button', { name: 'Send rating' }).click();

  await expect(page.getByRole('heading', { name: 'Your rating' })).toBeVisible();
});
