import type { LocalNotificationService } from '@/lib/services/localNotifications';

export const localNotifications: LocalNotificationService = {};
