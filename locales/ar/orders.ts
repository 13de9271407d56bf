export const orders = {};

export const ordersErrors = {
  invalid_transition: 'الطلب لسه موصلش للخطوة دي.',
  order_cancelled: 'الطلب ده اتلغى.',
  cancellation_not_allowed: 'مينفعش الإلغاء دلوقتي، الطلب بقى مع الكابتن.',
  job_ended: 'الطلب ده مبقاش معاك.',
  line_not_reducible: 'مينفعش تعدّل الأصناف دلوقتي.',
  report_not_allowed: 'الإبلاغ متاح من وقت الاستلام لحد 7 أيام بعد التوصيل.',
  dispute_resolved: 'المشكلة دي اتحلت خلاص.',
};
