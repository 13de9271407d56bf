export const parcels = {
  title: 'طرد',
  introTitle: 'من الباب للباب',
  introMessage: 'الكابتن يستلمه ويوصّله على طول، وإنت متابعه لحظة بلحظة.',
  roles: { sender: 'أنا هبعت', receiver: 'أنا هستلم' },
  pickup: { title: 'من', location: 'عنوان الاستلام', contactName: 'اسم الراسل', contactPhone: 'موبايل الراسل' },
  dropoff: { title: 'إلى', location: 'عنوان التسليم', contactName: 'اسم المستلم', contactPhone: 'موبايل المستلم' },
  savedAddresses: 'عناويني',
  locationMissing: 'حدد المكان على الخريطة أو اختار من عناوينك.',
  ownStopHint: 'لو هتدفع كاش، الكابتن هيحصّل هنا.',
  otherStopHint: 'هنبعتله رسالة أول ما الكابتن يستلم الطرد.',
  detailsTitle: 'الطرد',
  size: 'الحجم',
  sizes: { S: 'صغير', M: 'وسط', L: 'كبير' },
  sizeHints: {
    S: 'ورق أو مفاتيح أو أي حاجة تتشال بإيد واحدة.',
    M: 'علبة جزمة أو شنطة هدوم.',
    L: 'كرتونة أو شنطة سفر صغيرة.',
  },
  weight: 'الوزن',
  weightHint: 'أقصى وزن للطرد 20 كجم.',
  kilograms: 'كجم',
  description: 'فيه إيه؟',
  descriptionPlaceholder: 'مثلًا: كتب',
};

export const parcelsErrors = {};
