import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localNotifications } from '@/adapters/localNotifications';
import type { LocalNotification } from '@/lib/services/localNotifications';

// jest-expo has no mock of the Android channel module.
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const [notificationHandler] = native.setNotificationHandler.mock.lastCall!;
const JOB_OFFER: LocalNotification = { id: 'offer-1', title: 'New job', body: '2 km', target: 'captain_job' };

function createNativeNotification(request: object) {
  return { request } as Notifications.Notification;
}

function setPermission(granted: boolean) {
  native.getPermissionsAsync.mockResolvedValue({ granted } as Notifications.NotificationPermissionsStatus);
}

function setScheduledIds(identifiers: string[]) {
  const requests = identifiers.map((identifier) => ({ identifier }) as Notifications.NotificationRequest);
  native.getAllScheduledNotificationsAsync.mockResolvedValue(requests);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
});

test('an urgent notification sounds on the work channel and carries its link', async () => {
  await localNotifications.showNotification({ ...JOB_OFFER, isUrgent: true });

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'offer-1',
    content: {
      title: 'New job',
      body: '2 km',
      data: { target: 'captain_job' },
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: { channelId: 'work' },
  });
});

test('channels are created on Android only', async () => {
  await localNotifications.showNotification(JOB_OFFER);

  const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['updates', 'work'] : []);
});

test('nothing is shown without the permission', async () => {
  setPermission(false);

  await localNotifications.showNotification(JOB_OFFER);

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('replacing reminders cancels only those of the group', async () => {
  setScheduledIds(['medicines:1', 'bookings:1']);

  await localNotifications.replaceReminders('medicines', []);

  expect(native.cancelScheduledNotificationAsync.mock.calls).toEqual([['medicines:1']]);
});

test('only future reminders are scheduled', async () => {
  setScheduledIds([]);
  const tomorrow = new Date(Date.now() + 86_400_000);

  await localNotifications.replaceReminders('medicines', [
    { ...JOB_OFFER, id: 'past', date: new Date(0) },
    { ...JOB_OFFER, id: 'future', date: tomorrow },
  ]);

  expect(native.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'medicines:future', trigger: { type: 'date', date: tomorrow } }],
  ]);
});

test('the tap that launched the app is reported and cleared', () => {
  const notification = createNativeNotification({ content: { data: { target: 'wallet' } } });
  native.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: 'default' });
  const handler = jest.fn();

  localNotifications.onTap(handler);

  expect(handler.mock.calls).toEqual([[{ target: 'wallet' }]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['shows a local notification', null, true],
  ['hides a push', { type: 'push' }, false],
])('the open app %s', async (_name, trigger, isShown) => {
  const behavior = await notificationHandler?.handleNotification(createNativeNotification({ trigger }));

  expect(behavior?.shouldShowBanner).toBe(isShown);
});
