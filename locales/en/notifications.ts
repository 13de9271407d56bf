export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Updates about your orders, offers and bookings will appear here.',
  permissionReason: 'Turn on notifications to hear about your orders as they move.',
  workPermissionReason: 'Turn on notifications so that you don’t miss new work.',
  allow: 'Turn on notifications',
  denied: 'Notifications are off on this phone. The bell in the app still shows what’s new.',
  accessEnded: 'Your account no longer has access to that.',
  channels: { updates: 'Updates and reminders', work: 'New orders and jobs' },
};
