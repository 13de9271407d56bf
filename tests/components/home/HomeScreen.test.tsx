import { screen } from '@testing-library/react-native';

import { createAddress, createProfile } from '@/tests/support/factories';
import { createErrorResponse, type RecordedRequest } from '@/tests/support/mockApi';
import { createCustomerOrder, createDeliveredOrder } from '@/tests/support/orderFactories';
import { renderApp } from '@/tests/support/renderApp';

test('Home shows the wallet and points of the profile', async () => {
  await renderApp('/', { routes: { 'GET /me': createProfile({ points: 320, wallet_balance: '250.50' }) } });

  expect(await screen.findByText('EGP 250.50')).toBeOnTheScreen();
  expect(screen.getByText('320 points')).toBeOnTheScreen();
});

test('Home shows an active order that is older than the first page of orders', async () => {
  const listOrders = ({ query }: RecordedRequest) =>
    query.has('is_active')
      ? { items: [createCustomerOrder()], next_cursor: null }
      : { items: [createDeliveredOrder({ id: 'order-2' })], next_cursor: 'page-2' };

  await renderApp('/', { routes: { 'GET /orders': listOrders } });

  expect(await screen.findByText('Waiting for confirmation')).toBeOnTheScreen();
});

test('Home says when it cannot load the active orders', async () => {
  await renderApp('/', { routes: { 'GET /orders': createErrorResponse(429, 'rate_limited') } });

  expect(await screen.findByRole('button', { name: /couldn’t load your orders/ })).toBeOnTheScreen();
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
