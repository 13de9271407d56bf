import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

test('an unknown link leads back to Home', async ({ openApp, server }) => {
  const page = await openApp('/no-such-screen', { user: await server.signIn(DEMO_PHONES.customer) });
  await expect(page.getByText('Page not found')).toBeVisible();
  await captureScreen(page, 'not-found');

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
