export const cart = {
  title: 'سلتك',
  open: 'السلة',
  view: 'عرض السلة',
  checkout: 'كمّل الطلب',
  addMore: 'ضيف أصناف تانية',
  feesHint: 'التوصيل ورسوم الخدمة بيتضافوا في الخطوة الجاية.',
  emptyTitle: 'سلتك فاضية',
  emptyMessage: 'اختار مطعم أو محل واملاها.',
  browse: 'يلا نتسوق',
  clear: 'فضّي السلة',
  clearTitle: 'تفضّي السلة؟',
  clearMessage: 'كل اللي فيها هيتشال.',
  switchTitle: 'تبدأ سلة جديدة؟',
  switchMessage: 'سلتك فيها أصناف من {{name}}. لو بدأت سلة جديدة هتتشال.',
  switchConfirm: 'ابدأ سلة جديدة',
  editLine: 'عدّل {{name}}',
  optionsChanged: 'اختار من جديد',
  unavailableNotice: 'فيه أصناف مبقتش متاحة زي ما اخترتها.',
  removeUnavailable: 'شيل الأصناف دي',
  prescriptionNotice: 'هنطلب منك صورة الروشتة في الخطوة الجاية.',
};

export const cartErrors = {};
