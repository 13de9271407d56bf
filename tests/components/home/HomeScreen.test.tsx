import { screen } from '@testing-library/react-native';

import { createAddress, createProfile } from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

test('Home shows the wallet and points of the profile', async () => {
  await renderApp('/', { routes: { 'GET /me': createProfile({ points: 320, wallet_balance: '250.50' }) } });

  expect(await screen.findByText('EGP 250.50')).toBeOnTheScreen();
  expect(screen.getByText('320 points')).toBeOnTheScreen();
});

test('Home needs one round of requests once the profile is known', async () => {
  const responseGate = Promise.withResolvers<void>();
  const delayResponse = (body: object) => () => responseGate.promise.then(() => body);
  const { requests } = await renderApp('/', {
    routes: {
      'GET /addresses': delayResponse([createAddress()]),
      'GET /notifications/summary': delayResponse({ unread_count: 2, alerts: [] }),
      'GET /orders': delayResponse({ items: [], next_cursor: null }),
    },
  });
  await screen.findByText('0 points');
  const routesBeforeResponses = requests.map(({ route }) => route);

  responseGate.resolve();
  await screen.findByText('Home · Zamalek');
  await screen.findByRole('button', { name: 'Notifications (2)' });

  expect(requests.map(({ route }) => route)).toEqual(routesBeforeResponses);
});
