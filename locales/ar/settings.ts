export const settings = {
  title: 'الإعدادات',
  language: 'اللغة',
  callSupport: 'كلّم الدعم',
  notifications: 'إعدادات الإشعارات',
  notificationsIntro: 'اختار إيه اللي ننبّهك بيه. كل حاجة هتفضل توصلك في صفحة الإشعارات.',
  requiredNotifications: 'تنبيهات حسابك، وتنبيهات شغلك لو إنت صاحب نشاط أو كابتن، شغّالة على طول.',
  categories: {
    orders: 'الطلبات',
    prescriptions: 'الروشتات',
    bookings: 'الحجوزات الطبية',
    listings: 'الإيجار والمستعمل',
    wallet: 'المحفظة',
  },
  categoryHints: {
    orders: 'من القبول لحد باب البيت',
    prescriptions: 'عروض الصيدليات',
    bookings: 'التأكيد وأي تغيير',
    listings: 'الرسايل وطلبات الحجز',
    wallet: 'الشحن والاسترداد',
  },
};
