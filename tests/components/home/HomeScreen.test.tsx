import { screen } from '@testing-library/react-native';

import { createProfile } from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

test('Home shows the wallet and points of the profile', async () => {
  await renderApp('/', { routes: { 'GET /me': createProfile({ points: 320, wallet_balance: '250.50' }) } });

  expect(await screen.findByText('EGP 250.50')).toBeOnTheScreen();
  expect(screen.getByText('320 points')).toBeOnTheScreen();
});
