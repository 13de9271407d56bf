import type {
  LocalNotification,
  LocalNotificationService,
  NotificationLink,
  Reminder,
} from '@/lib/services/localNotifications';

import { createStandInPermission } from './permissions';

type NotificationTray = {
  shown: LocalNotification[];
  reminders: Record<string, Reminder[]>;
  tap(link: NotificationLink): void;
};

declare global {
  /** Read by a test, or in the browser console, in place of the phone's notification tray. */
  var sabatNotifications: NotificationTray;
}

const tapHandlers = new Set<(link: NotificationLink) => void>();
const tray: NotificationTray = {
  shown: [],
  reminders: {},
  tap: (link) => tapHandlers.forEach((handler) => handler(link)),
};
globalThis.sabatNotifications = tray;

export const localNotifications: LocalNotificationService = {
  permission: createStandInPermission('notifications'),
  async showNotification(notification) {
    if (globalThis.sabatDeniedPermissions?.includes('notifications')) return;
    tray.shown = [...tray.shown.filter(({ id }) => id !== notification.id), notification];
  },
  async dismissNotification(dismissedId) {
    tray.shown = tray.shown.filter(({ id }) => id !== dismissedId);
  },
  async replaceReminders(group, reminders) {
    tray.reminders[group] = reminders;
  },
  async cancelAll() {
    tray.shown = [];
    tray.reminders = {};
  },
  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },
};
