import { GROCERY } from './support/demoData';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/forms';
import { captureScreen } from './support/screenshots';
import { type TestServer } from './support/testServer';

const SUPPLIER_FILE = [
  'قائمة الأسعار',
  'البيان;للمستهلك;الباركود;القسم',
  'دقيق ذرة بلدي 1 كجم;٣٢٫٥;6229990000010;طحين وحبوب',
  'فريك صعيدي 500 جم;48;;طحين وحبوب',
  'برغل خشن 500 جم;41;6.22E+12;طحين وحبوب',
  'حمص شام 250 جم;1.250;;طحين وحبوب',
].join('\r\n');

async function signInAsGrocer(server: TestServer) {
  return { user: await server.signIn(GROCERY.ownerPhone), mode: { role: 'vendor', vendorId: GROCERY.id } as const };
}

test('a vendor maps the columns of a supplier file, checks it and imports it', async ({ server, openApp }) => {
  const page = await openApp('/staff/catalog-import', await signInAsGrocer(server));
  await expect(page.getByText('How it works')).toBeVisible();
  await captureScreen(page, 'catalog-import');

  await chooseFile(page, 'Choose a file', {
    name: 'prices.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SUPPLIER_FILE),
  });
  await page.getByRole('button', { name: 'البيان' }).click();
  await captureScreen(page, 'catalog-import-column');
  await page.getByRole('radio', { name: 'Arabic name' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Choose the price column' })).toBeDisabled();
  await captureScreen(page, 'catalog-import-mapping');
  await page.getByRole('button', { name: 'للمستهلك' }).click();
  await page.getByRole('radio', { name: 'Price' }).click();
  await page.getByRole('button', { name: 'Show preview' }).click();

  await expect(page.getByText('EGP 32.50')).toBeVisible();
  await expect(page.getByText('Excel rounded the barcode')).toBeVisible();
  await captureScreen(page, 'catalog-import-preview');
  await page.getByRole('button', { name: 'Save 2 products' }).click();

  await expect(page.getByText('Your products are saved')).toBeVisible();
  await expect(page.getByLabel('New: 2')).toBeVisible();
  await captureScreen(page, 'catalog-import-saved');
});

test('an exported catalog imports with no changes', async ({ server, openApp }, testInfo) => {
  const page = await openApp('/staff/catalog-import', await signInAsGrocer(server));
  const exportPath = testInfo.outputPath('catalog.xlsx');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my products' }).click();
  await (await download).saveAs(exportPath);
  await chooseFile(page, 'Choose a file', exportPath);

  await expect(page.getByRole('button', { name: 'No changes to save' })).toBeDisabled();
  await expect(page.getByLabel('Skipped: 0')).toBeVisible();
});
