import type { Page } from '@playwright/test';

import { getProfile, getVendorSettings, listStaffProducts, listStaffSections } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';

import { KOSHARY, PARACETAMOL, PHARMACY, RESTAURANT, UNKNOWN_BARCODE } from './support/demoData';
import { expect, test as base } from './support/fixtures';
import { clickButton } from './support/forms';
import { captureScreen } from './support/screenshots';

const STAFF_PHONE = '+201001234567';

type DemoVendor = { id: string; ownerPhone: string };
type OwnerApp = { page: Page; request: { client: Client; path: { vendor_id: string } } };

const test = base.extend<{ openAsOwner(vendor: DemoVendor, route: string): Promise<OwnerApp> }>({
  async openAsOwner({ openApp, server }, use) {
    await use(async ({ id, ownerPhone }, route) => {
      const user = await server.signIn(ownerPhone);
      const page = await openApp(route, { user, mode: { role: 'vendor', vendorId: id } });
      return { page, request: { client: user.client, path: { vendor_id: id } } };
    });
  },
});

async function scanBarcode(page: Page, text: string): Promise<void> {
  await page.waitForFunction(() => globalThis.sabatScanBarcode);
  await page.evaluate((value) => globalThis.sabatScanBarcode?.(value), text);
}

test('a pharmacist scans a new barcode and adds its product to a new section', async ({ openAsOwner }) => {
  const { page, request } = await openAsOwner(PHARMACY, '/staff/catalog');
  await clickButton(page, 'Scan barcode');
  await captureScreen(page, 'catalog-scan');
  await scanBarcode(page, UNKNOWN_BARCODE);

  await expect(page.getByLabel('Barcode', { exact: true })).toHaveValue(UNKNOWN_BARCODE);
  await page.getByLabel('Name in Arabic').fill('قطرة عين');
  await page.getByLabel('Price').fill('٤٢٫٥');
  await clickButton(page, 'Choose a section');
  await clickButton(page, 'New section');
  await page.getByRole('dialog').getByLabel('Name in Arabic').fill('قطرات');
  await clickButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('switch', { name: /Needs a prescription/ }).click();
  await page.getByLabel('Barcode', { exact: true }).fill(PARACETAMOL.barcode);
  await clickButton(page, 'Save');
  await expect(page.getByText('Another product already has this barcode.')).toBeVisible();
  await captureScreen(page, 'catalog-product-error');
  await page.getByLabel('Barcode', { exact: true }).fill(UNKNOWN_BARCODE);
  await clickButton(page, 'Save');

  await page.getByRole('searchbox').fill('قطره عين');
  await expect(page.getByRole('button', { name: /قطرة عين.*EGP 42.50/ })).toBeVisible();
  const { data } = await listStaffProducts({ ...request, query: { q: UNKNOWN_BARCODE } });
  expect(data.items).toMatchObject([{ name_en: '', price_egp: '42.50', requires_prescription: true }]);
});

test('editing a product adds an option group and keeps the existing ones', async ({ openAsOwner }) => {
  const { page, request } = await openAsOwner(RESTAURANT, '/staff/catalog');
  const fetchOptions = async () =>
    (await listStaffProducts(request)).data.items.find(({ id }) => id === KOSHARY.id)?.options ?? [];
  const originalOptions = await fetchOptions();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await captureScreen(page, 'catalog');

  await clickButton(page, /^Koshary EGP/);
  await clickButton(page, 'Choose an illustration');
  await captureScreen(page, 'catalog-illustrations');
  await page.getByRole('radio').nth(9).click();
  await captureScreen(page, 'catalog-product');
  await clickButton(page, 'Add an option group');
  const group = page.getByRole('group', { name: `Group ${originalOptions.length + 1}` });
  await group.getByLabel('Name in Arabic').fill('المشروب');
  await group.getByRole('textbox', { name: 'Choice 1' }).fill('مياه');
  await captureScreen(page, 'catalog-options');
  await clickButton(page, 'Save');

  await expect(page.getByText('Saved')).toBeVisible();
  expect(await fetchOptions()).toMatchObject([
    ...originalOptions,
    { name_ar: 'المشروب', choices: [{ name_ar: 'مياه', price_egp: '0.00' }] },
  ]);
});

test('a product is marked sold out with one tap, then deleted', async ({ openAsOwner }) => {
  const { page, request } = await openAsOwner(RESTAURANT, '/staff/catalog');
  const fetchSoldOutIds = async () =>
    (await listStaffProducts({ ...request, query: { in_stock: false } })).data.items.map(({ id }) => id);

  await page.getByRole('switch', { name: 'Koshary is in stock', exact: true }).click();
  await expect.poll(fetchSoldOutIds).toContain(KOSHARY.id);
  await page.getByRole('checkbox', { name: 'Sold out' }).click();
  await clickButton(page, /^Koshary EGP/);
  await clickButton(page, 'Delete product');
  await clickButton(page, 'Delete');

  await expect(page.getByText('Product deleted')).toBeVisible();
  expect(await fetchSoldOutIds()).not.toContain(KOSHARY.id);
});

test('a section is moved down, then deleted without losing its products', async ({ openAsOwner }) => {
  const { page, request } = await openAsOwner(RESTAURANT, '/staff/catalog');
  const fetchSections = async () => (await listStaffSections(request)).data;
  const [first, second] = await fetchSections();
  if (!first || !second) throw new Error('The demo restaurant must have two sections');
  await clickButton(page, 'Catalog tools');
  await clickButton(page, /^Sections/);

  await clickButton(page, `Move ${first.name_en} down`);
  await expect.poll(async () => (await fetchSections())[1]).toEqual(first);
  await captureScreen(page, 'catalog-sections');
  await clickButton(page, new RegExp(`^${first.name_en} \\d+ product`));
  await clickButton(page, 'Delete section');
  await captureScreen(page, 'catalog-section-delete');
  await clickButton(page, 'Delete');

  await expect
    .poll(async () => (await fetchSections())[0])
    .toEqual({ ...second, product_count: first.product_count + second.product_count });
});

test('the owner pauses orders and sets two periods, one past midnight', async ({ openAsOwner }) => {
  const { page, request } = await openAsOwner(RESTAURANT, '/staff/settings');
  await page.getByRole('switch', { name: /Taking orders/ }).click();
  await captureScreen(page, 'vendor-settings');

  await clickButton(page, /^Opening hours/);
  await clickButton(page, /^Thursday/);
  await page.getByRole('checkbox', { name: 'Closed' }).click();
  await page.getByRole('checkbox', { name: 'Set hours' }).click();
  await clickButton(page, /^To/);
  await page.getByRole('checkbox', { name: '9', exact: true }).click();
  await clickButton(page, 'Add another period');
  await page.getByRole('button', { name: /^To/ }).last().click();
  await page.getByRole('checkbox', { name: '2', exact: true }).click();
  await captureScreen(page, 'vendor-hours-sheet');
  await clickButton(page, 'Use for every day');
  await captureScreen(page, 'vendor-hours-editor');
  await clickButton(page, 'Save');

  await expect(page.getByText('Saved')).toBeVisible();
  const { data } = await getVendorSettings(request);
  expect(data.is_paused).toBe(true);
  expect(data.open_hours.filter(({ weekday }) => weekday === 0)).toEqual([
    { weekday: 0, opens: '09:00', closes: '21:00' },
    { weekday: 0, opens: '22:00', closes: '02:00' },
  ]);
});

test('the owner renames the business', async ({ openAsOwner }) => {
  const { page } = await openAsOwner(RESTAURANT, '/staff/settings');

  await clickButton(page, /^Business profile/);
  await page.getByLabel('Name in English (optional)').fill('Midan Kitchen');
  await captureScreen(page, 'vendor-profile');
  await clickButton(page, 'Save');

  await expect(page.getByText('Midan Kitchen').filter({ visible: true })).toBeVisible();
});

test('a phone without an account joins the team, and removal closes its screens', async ({
  openAsOwner,
  openApp,
  server,
}) => {
  const { page } = await openAsOwner(RESTAURANT, '/staff/team');
  await page.getByLabel('New member’s mobile').fill('01001234567');
  await clickButton(page, 'Add to team');
  await expect(page.getByText('Hasn’t signed in yet')).toBeVisible();
  await captureScreen(page, 'vendor-team');
  const user = await server.signIn(STAFF_PHONE);
  const staffPage = await openApp('/staff/settings', { user, mode: { role: 'vendor', vendorId: RESTAURANT.id } });
  await expect(staffPage.getByRole('button', { name: 'Leave the team' })).toBeVisible();
  await captureScreen(staffPage, 'vendor-settings-member');

  await clickButton(page, /^Remove .*0100 123 4567/);
  await clickButton(page, 'Remove from team');

  await expect(staffPage.getByRole('heading', { name: 'Business settings' })).toBeHidden();
  expect((await getProfile({ client: user.client })).data.vendors).toEqual([]);
});
