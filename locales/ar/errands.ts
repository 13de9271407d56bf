export const errands = {
  title: 'اشتري مع كابتن',
  introTitle: 'أي حاجة من أي محل',
  introMessage: 'اكتب طلباتك، والكابتن يشتريها ويبعتلك الفاتورة ويوصّلها لحد عندك.',
  items: 'نشتريلك إيه؟',
  itemsPlaceholder: '2 لتر لبن\nعلبة حجارة قلم',
  itemsHint: 'اكتب النوع والحجم والكمية.',
  budget: 'الميزانية',
  budgetHint: 'تمن الحاجة بالتقريب، لحد 2,000 ج.م. هتدفع اللي في الفاتورة.',
  allowance: 'الكابتن يقدر يزوّد لحد 20% على ميزانيتك. أكتر من كده لازم موافقتك.',
  storeName: 'اسم المحل (اختياري)',
  storePlaceholder: 'أي محل',
  storeLocation: 'مكان المحل (اختياري)',
  storeLocationHint: 'لو محددتش، الكابتن هيختار محل قريب منك.',
  removeStoreLocation: 'شيل المكان',
  deliverTo: 'التوصيل إلى',
};

export const errandsErrors = {
  receipt_required: 'صوّر الفاتورة واكتب قيمتها الأول.',
  receipt_not_approved: 'العميل موافقش على الفاتورة لسه.',
  receipt_changed: 'الفاتورة اتغيرت. بص عليها تاني.',
};
