import { addNotificationReceivedListener, getDevicePushTokenAsync, type Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import { push } from '@/adapters/push';
import { startTestApp } from '@/tests/support/startTestApp';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

test('the device token is sent to the server with its platform', async () => {
  const { requests } = await startTestApp({ routes: { 'PUT /notifications/device-token': {} } });
  jest.mocked(getDevicePushTokenAsync).mockResolvedValue({ type: 'android', data: 'device-1' });

  await push.register((await push.getToken())!);

  expect(requests.at(-1)?.body).toEqual({ token: 'device-1', platform: Platform.OS });
});

test('a build without push credentials has no token', async () => {
  jest.mocked(getDevicePushTokenAsync).mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await push.getToken()).toBeNull();
});

test('onMessage reports pushes and ignores local notifications', () => {
  const handler = jest.fn();
  push.onMessage(handler);
  const [receiveNotification] = jest.mocked(addNotificationReceivedListener).mock.lastCall!;

  receiveNotification({ request: { trigger: null } } as Notification);
  receiveNotification({ request: { trigger: { type: 'push' } } } as Notification);

  expect(handler).toHaveBeenCalledTimes(1);
});
