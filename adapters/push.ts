import { addNotificationReceivedListener, getDevicePushTokenAsync, type Notification } from 'expo-notifications';
import { Platform } from 'react-native';

import { registerDeviceToken } from '@/lib/api/generated';
import type { PushService } from '@/lib/services/push';

export function isPush({ request: { trigger } }: Notification): boolean {
  return Boolean(trigger && 'type' in trigger && trigger.type === 'push');
}

export const push: PushService = {
  async getToken() {
    // Android rejects this call without a Firebase configuration or Google Play services.
    const deviceToken = await getDevicePushTokenAsync().catch(() => null);
    return deviceToken && { token: deviceToken.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  async register(token) {
    await registerDeviceToken({ body: token });
  },
  onMessage(handler) {
    const subscription = addNotificationReceivedListener((notification) => {
      if (isPush(notification)) handler();
    });
    return () => subscription.remove();
  },
};
