export const onboarding = {
  submit: 'ابعت الطلب',
  documentHint: 'صورة واضحة للورقة كلها. محدش بيشوفها غير فريق المراجعة.',
  categories: {
    food: 'مطعم',
    grocery: 'سوبر ماركت',
    pharmacy: 'صيدلية',
    store: 'متجر',
    medical: 'عيادة أو معمل',
    rental: 'عربيات أو عقارات',
  },
  vendor: {
    title: 'بيع على سَبَت',
    progress: '{{step}} من {{total}}',
    steps: {
      category: { title: 'نشاطك إيه؟', hint: 'خمس خطوات سريعة وتوصل لكل منطقتك.' },
      identity: { title: 'عرّفنا بنشاطك', hint: 'العملاء هيلاقوك بالبيانات دي.' },
      area: { title: 'مكانك فين؟', hint: 'حط الدبوس على باب المكان.' },
      hours: { title: 'بتفتح إمتى؟', hint: 'دوس على أي يوم عشان تغيّر مواعيده.' },
      photos: { title: 'الرخصة والصور', hint: 'آخر خطوة قبل المراجعة.' },
    },
    licence: 'رخصة النشاط',
    licenceMissing: 'ضيف صورة الرخصة.',
    nextStep: 'ضيف اللي بتقدّمه واستقبل عملاءك',
    start: 'ادخل على نشاطي',
  },
  captain: {
    title: 'اشتغل كابتن',
    hint: 'مواعيدك على مزاجك، واكسب من كل طلب.',
    name: 'حساب الكابتن',
    vehicle: 'هتوصّل بإيه؟',
    vehicles: { motorcycle: 'موتوسيكل', bicycle: 'عجلة', car: 'عربية' },
    plate: 'رقم اللوحة',
    idPhoto: 'البطاقة الشخصية',
    idPhotoMissing: 'ضيف صورة البطاقة.',
    nextStep: 'خليك متصل وخد أول طلب',
    start: 'ابدأ الشغل',
  },
  status: {
    sent: 'الطلب اتبعت',
    done: 'تمام',
    edit: 'عدّل وابعت تاني',
    pending: { title: 'بنراجع طلبك', message: 'هنبعتلك إشعار أول ما ناخد قرار.', review: 'بنراجع بياناتك' },
    approved: { title: 'مبروك، اتقبلت!', message: 'أهلًا بيك في سَبَت. تقدر تبدأ من دلوقتي.', review: 'الطلب اتقبل' },
    rejected: { title: 'طلبك متقبلش', message: 'صلّح المكتوب تحت وابعت طلبك تاني.', review: 'محتاج تعديل' },
    suspended: {
      title: 'الحساب موقوف',
      message: 'مش هتقدر تستقبل شغل لحد ما فريقنا يرفع الإيقاف. لسه تقدر تطلب كعميل عادي.',
    },
  },
};

export const onboardingErrors = {
  vendor_application_pending: 'عندك طلب انضمام لسه بنراجعه.',
  vendor_application_locked: 'مينفعش تعدّل الطلب ده دلوقتي.',
  captain_application_locked: 'إنت قدّمت ككابتن قبل كده.',
};
