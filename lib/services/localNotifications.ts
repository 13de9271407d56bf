export type LocalNotificationService = Record<string, never>;
