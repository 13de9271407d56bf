import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { localNotifications } from '@/dev/standIns/localNotifications';
import { emitPushMessage, push } from '@/dev/standIns/push';
import type { NotificationOut } from '@/lib/api/generated';
import type { Services } from '@/lib/services';
import type { NotificationLink } from '@/lib/services/localNotifications';
import { createMembership, createProfile } from '@/tests/support/factories';
import { FakeWebSocket } from '@/tests/support/FakeWebSocket';
import { getCurrentPathname } from '@/tests/support/getCurrentPathname';
import { NETWORK_FAILURE } from '@/tests/support/mockApi';
import { createNotification } from '@/tests/support/notificationFactories';
import { renderApp } from '@/tests/support/renderApp';

const STAFF_PROFILE = createProfile({ roles: ['customer', 'vendor'], vendors: [createMembership()] });
const VENDOR_ORDER_LINK: NotificationLink = { target: 'vendor_order', targetId: 'order-1', vendorId: 'vendor-1' };

/** The routes read `inbox` on each request, so a test adds a notification by appending to it. */
function renderWithInbox(location: string, inbox: NotificationOut[], services: Partial<Services> = {}) {
  return renderApp(location, {
    services,
    routes: {
      'GET /me': STAFF_PROFILE,
      'GET /notifications': () => ({ items: [...inbox], next_cursor: null }),
      'GET /notifications/summary': () => ({ unread_count: inbox.length, alerts: [...inbox] }),
    },
  });
}

function emitInboxEvent() {
  return act(() => FakeWebSocket.instances.at(-1)?.onmessage?.({ data: '{"topics":["notifications"],"id":null}' }));
}

function findBell(unreadCount: number) {
  return screen.findByRole('button', { name: `Notifications (${unreadCount})` });
}

function createUndeterminedPermission() {
  const permission = {
    getStatus: async () => 'undetermined' as const,
    request: jest.fn().mockResolvedValue('granted'),
  };
  return { request: permission.request, services: { localNotifications: { ...localNotifications, permission } } };
}

test('only a notification that arrives after the launch is raised', async () => {
  const inbox = [createNotification({ id: 'before' })];
  await renderWithInbox('/account', inbox);
  await findBell(1);

  inbox.push(createNotification({ id: 'after', category: 'work' }));
  await emitInboxEvent();

  await findBell(2);
  expect(globalThis.sabatNotifications.shown).toMatchObject([{ id: 'after', title: 'On the way', isUrgent: true }]);
});

test('a push updates the badge although the permission is denied', async () => {
  globalThis.sabatDeniedPermissions = ['notifications'];
  const inbox = [createNotification()];
  await renderWithInbox('/account', inbox);
  await findBell(1);

  inbox.push(createNotification({ id: 'notification-2' }));
  await act(emitPushMessage);

  expect(await findBell(2)).toBeOnTheScreen();
});

test('the device token is registered at launch', async () => {
  const register = jest.fn();
  const token = { token: 'device-1', platform: 'android' } as const;

  await renderWithInbox('/account', [], { push: { ...push, getToken: async () => token, register } });

  await waitFor(() => expect(register).toHaveBeenCalledWith(token));
});

test('the permission is requested only when the user asks for it', async () => {
  const { request, services } = createUndeterminedPermission();
  await renderWithInbox('/notifications', [], services);
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(request).not.toHaveBeenCalled();

  await fireEvent.press(button);

  await waitFor(() => expect(button).not.toBeOnTheScreen());
  expect(request).toHaveBeenCalledTimes(1);
});

test('pressing an inbox entry marks it as read and opens its screen', async () => {
  const { requests } = await renderWithInbox('/notifications', [createNotification()]);

  await fireEvent.press(await screen.findByRole('button', { name: /On the way/ }));

  await waitFor(() => expect(getCurrentPathname()).toBe('/orders/order-1'));
  expect(requests.map(({ route }) => route)).toContain('POST /notifications/notification-1/read');
});

test('a tap on a vendor order opens it from customer mode', async () => {
  await renderWithInbox('/account', []);
  await screen.findByText('Test User');

  await act(() => globalThis.sabatNotifications.tap(VENDOR_ORDER_LINK));

  await waitFor(() => expect(getCurrentPathname()).toBe('/staff/orders/order-1'));
});

test('the tap that launched the app opens its screen', async () => {
  function onTap(handler: (link: NotificationLink) => void) {
    handler(VENDOR_ORDER_LINK);
    return () => {};
  }

  await renderWithInbox('/', [], { localNotifications: { ...localNotifications, onTap } });

  await waitFor(() => expect(getCurrentPathname()).toBe('/staff/orders/order-1'));
});

test('a tap for a vendor that the user has left explains why nothing opens', async () => {
  await renderWithInbox('/account', []);
  await screen.findByText('Test User');

  await act(() => globalThis.sabatNotifications.tap({ ...VENDOR_ORDER_LINK, vendorId: 'vendor-2' }));

  expect(await screen.findByText('Your account no longer has access to that.')).toBeOnTheScreen();
  expect(getCurrentPathname()).toBe('/account');
});

test('a preference that fails to save returns to its saved value', async () => {
  await renderApp('/settings/notifications', {
    routes: {
      'GET /notifications/preferences': { muted_categories: [] },
      'PATCH /notifications/preferences': NETWORK_FAILURE,
    },
  });

  await fireEvent.press(await screen.findByRole('switch', { name: /Wallet/ }));

  await screen.findByText(/We can’t connect/);
  await waitFor(() => expect(screen.getByRole('switch', { name: /Wallet/ })).toBeChecked());
});
