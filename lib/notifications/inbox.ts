import { useQuery } from '@tanstack/react-query';

import type { NotificationOut } from '@/lib/api/generated';
import { getInboxSummaryOptions } from '@/lib/api/queries';
import type { NotificationLink } from '@/lib/services/localNotifications';

export function useUnreadCount(): number {
  return useQuery({ ...getInboxSummaryOptions(), select: (summary) => summary.unread_count }).data ?? 0;
}

export function buildNotificationLink({ id, target, target_id, vendor_id }: NotificationOut): NotificationLink {
  return { notificationId: id, target, targetId: target_id, vendorId: vendor_id };
}
