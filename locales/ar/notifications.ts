export const notifications = {
  title: 'الإشعارات',
  markAllRead: 'قريت الكل',
  unread: 'جديد',
  emptyTitle: 'مفيش جديد لسه',
  emptyMessage: 'أخبار طلباتك وعروضك وحجوزاتك هتظهر هنا.',
  permissionReason: 'شغّل الإشعارات عشان تعرف أخبار طلباتك أول بأول.',
  workPermissionReason: 'شغّل الإشعارات عشان مفيش شغل جديد يفوتك.',
  allow: 'شغّل الإشعارات',
  denied: 'الإشعارات مقفولة على الموبايل ده. الجرس جوّه التطبيق هيفضل يعرّفك بالجديد.',
  accessEnded: 'الصفحة دي مبقتش متاحة لحسابك.',
  channels: { updates: 'التحديثات والتذكيرات', work: 'الطلبات الجديدة' },
};
