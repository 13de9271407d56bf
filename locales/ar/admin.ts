export const adminErrors = {
  review_not_allowed: 'القرار ده مينفعش مع حالة الطلب الحالية.',
  captain_unavailable: 'الكابتن ده ميقدرش ياخد الطلب دلوقتي.',
  order_disputed: 'الطلب ده عليه شكوى مفتوحة. خلّصها الأول.',
  payout_too_large: 'المبلغ أكبر من الرصيد.',
  own_role_not_revocable: 'لازم أدمن تاني هو اللي يشيل صلاحيتك.',
};
