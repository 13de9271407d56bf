export const checkout = {};

export const checkoutErrors = {
  product_unavailable: 'فيه صنف في سلتك مبقاش متوفر.',
  invalid_choices: 'اختيارات صنف اتغيرت. ضيفه تاني.',
  price_changed: 'الإجمالي اتغير. راجعه وأكّد تاني.',
  invalid_schedule: 'الميعاد ده مش متاح. اختار غيره.',
  prescription_required: 'ضيف صورة الروشتة الأول.',
  distance_too_long: 'بنوصّل لحد {{limit}} كم.',
  card_unavailable: 'الدفع بالكارت مش متاح دلوقتي.',
  payment_closed: 'عملية الدفع دي اتقفلت.',
  refund_too_large: 'أقصى مبلغ يترد {{limit}} ج.م.',
};
