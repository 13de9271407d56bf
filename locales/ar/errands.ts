export const errands = {};

export const errandsErrors = {
  receipt_required: 'صوّر الفاتورة واكتب قيمتها الأول.',
  receipt_not_approved: 'العميل موافقش على الفاتورة لسه.',
  receipt_changed: 'الفاتورة اتغيرت. بص عليها تاني.',
};
