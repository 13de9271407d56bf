export const home = {
  headline: 'تحب نجيبلك إيه؟',
  wallet: 'المحفظة',
  points: 'نقاطك',
  allActiveOrders: 'كل طلباتك الشغّالة ({{total}})',
  services: {
    food: 'مطاعم',
    grocery: 'سوبر ماركت',
    pharmacy: 'صيدلية',
    store: 'متاجر',
    parcel: 'طرود',
    errand: 'كابتن يشتري',
    rentals: 'إيجارات',
    medical: 'خدمات طبية',
    used: 'مستعمل',
  },
};
