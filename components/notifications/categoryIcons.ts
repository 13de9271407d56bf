import type { IconName } from '@/components/ui/Icon';
import type { NotificationCategory } from '@/lib/api/generated';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  orders: 'receipt-outline',
  prescriptions: 'medkit-outline',
  bookings: 'calendar-outline',
  listings: 'chatbubbles-outline',
  wallet: 'wallet-outline',
  work: 'briefcase-outline',
  account: 'person-outline',
};
