import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  LocalNotificationService,
  NotificationLink,
  Reminder,
} from '@/lib/services/localNotifications';

import { createPermission } from './permissions';
import { isPush } from './push';

const DEFAULT_CHANNEL_ID = 'updates';
const URGENT_CHANNEL_ID = 'work';
const URGENT_VIBRATION_PATTERN_MS = [0, 600, 250, 600, 250, 600];

// An open app raises its own notification for each inbox entry, so showing the push would repeat it.
Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const isShown = !isPush(notification);
    return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
  },
});

/** Creates the Android channels, or renames them in the current language. */
async function saveChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
    name: t('notifications.channels.updates'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.setNotificationChannelAsync(URGENT_CHANNEL_ID, {
    name: t('notifications.channels.work'),
    importance: Notifications.AndroidImportance.MAX,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.NOTIFICATION_RINGTONE },
    enableVibrate: true,
    vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
  });
}

async function scheduleNotification({ id, title, body, isUrgent, ...link }: LocalNotification, date?: Date) {
  const channelId = isUrgent ? URGENT_CHANNEL_ID : DEFAULT_CHANNEL_ID;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: link, sound: true, interruptionLevel: isUrgent ? 'timeSensitive' : 'active' },
    trigger: date ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId } : { channelId },
  });
}

async function replaceReminders(group: string, reminders: Reminder[]): Promise<void> {
  const prefix = `${group}:`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  await saveChannels();
  for (const { date, ...notification } of reminders) {
    if (date > new Date()) await scheduleNotification({ ...notification, id: prefix + notification.id }, date);
  }
}

const permission = createPermission(Notifications.getPermissionsAsync, async () => {
  // Android 13 shows the prompt only after a channel exists.
  await saveChannels();
  return Notifications.requestPermissionsAsync();
});

export const localNotifications: LocalNotificationService = {
  permission,
  async showNotification(notification) {
    if ((await permission.getStatus()) !== 'granted') return;
    await saveChannels();
    await scheduleNotification(notification);
  },
  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),
  replaceReminders,
  async cancelAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(handler) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { data } = response.notification.request.content;
      if (data?.target) handler(data as NotificationLink);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
