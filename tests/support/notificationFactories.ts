import type { NotificationOut } from '@/lib/api/generated';

export function createNotification(values: Partial<NotificationOut> = {}): NotificationOut {
  return {
    id: 'notification-1',
    category: 'orders',
    target: 'order',
    target_id: 'order-1',
    vendor_id: null,
    title_ar: 'طلبك في الطريق',
    title_en: 'On the way',
    body_ar: 'الكابتن استلم الطلب',
    body_en: 'The captain has your order',
    is_read: false,
    created_at: '2027-01-11T10:00:00Z',
    ...values,
  };
}
