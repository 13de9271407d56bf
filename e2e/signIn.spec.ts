import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('a new user signs in with Arabic digits and enters a name', async ({ openApp, server }) => {
  const page = await openApp('/', { language: null });
  await page.getByLabel('رقم الموبايل').fill('٠١٠٠١٢٣٤٥٦٧');
  await captureScreen(page, 'sign-in');
  await page.getByRole('button', { name: 'ابعت الكود' }).click();

  await expect(page.getByLabel('كود التأكيد').first()).toBeFocused();
  const [message] = await server.listSmsMessages('+201001234567');
  await page.keyboard.type('99');
  await captureScreen(page, 'verify');
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(message?.code ?? '');

  await page.getByLabel('الاسم').fill('عميل جديد');
  await captureScreen(page, 'name');
  await page.getByRole('button', { name: 'يلا بينا' }).click();

  await expect(page.getByRole('tab', { name: 'الرئيسية' })).toBeVisible();
  await captureScreen(page, 'home-new-user');
});
