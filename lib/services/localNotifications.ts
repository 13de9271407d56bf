import type { NotificationTarget } from '@/lib/api/generated';

import type { Permission } from './permissions';

/** What a tap opens. A push carries the same fields as its data. */
export type NotificationLink = {
  target: NotificationTarget;
  targetId?: string | null;
  vendorId?: string | null;
  /** The inbox entry that the tap marks as read. */
  notificationId?: string;
};

export type LocalNotification = NotificationLink & {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Uses the loud channel, for work that expires within minutes. */
  isUrgent?: boolean;
};

export type Reminder = LocalNotification & { date: Date };

/** No method needs a mounted screen, so background tasks can call them. */
export type LocalNotificationService = {
  permission: Permission;
  /** Does nothing without the permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Replaces every scheduled reminder of `group`. Reminders whose date has passed are skipped. */
  replaceReminders(group: string, reminders: Reminder[]): Promise<void>;
  /** Removes everything that is shown or scheduled. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns a function that unsubscribes. */
  onTap(handler: (link: NotificationLink) => void): () => void;
};
