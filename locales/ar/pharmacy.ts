export const pharmacy = {};

export const pharmacyErrors = {
  no_pharmacy_available: 'مفيش صيدلية فاتحة قريبة من العنوان ده دلوقتي. جرّب بعدين أو اختار عنوان تاني.',
  prescription_request_closed: 'الطلب ده اتقفل.',
  prescription_offer_closed: 'العرض ده انتهى أو اتغيّر. ارجع شوف آخر العروض.',
  empty_offer: 'ضيف دوا واحد متوفر على الأقل، أو اعتذر عن الطلب.',
};
