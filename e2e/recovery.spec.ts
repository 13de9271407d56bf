import { expect, test } from './support/fixtures';
import { clickButton } from './support/forms';
import { captureScreen } from './support/screenshots';
import { DEMO_PHONES } from './support/testServer';

test('a rendering error leads back to Home', async ({ openApp, server }) => {
  const page = await openApp('/account', { user: await server.signIn(DEMO_PHONES.customer) });
  await clickButton(page, 'Edit name');
  await page.route(`${server.url}/me`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), roles: null } });
  });
  await clickButton(page, 'Save');
  await expect(page.getByText('Your orders and wallet are safe')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await captureScreen(page, 'recovery');

  await clickButton(page, 'Back to Sabat');

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
