export const privacy = {
  title: 'الحذف مفيهوش رجوع',
  message: 'تقدر تسجّل تاني بنفس الرقم، بس هتبدأ من الأول.',
  blockedTitle: 'لسه شوية',
  blockedMessage: 'تقدر تحذف حسابك أول ما اللي تحت ده يخلص.',
  blockers: {
    active_order: 'عندك طلب شغّال',
    active_job: 'معاك توصيلة شغّالة',
    active_vendor_order: 'نشاطك عنده طلبات مفتوحة',
    open_dispute: 'فيه مشكلة بنراجعها',
    captain_balance: 'حساب الكابتن لسه متصفّاش',
    vendor_balance: 'حساب نشاطك لسه متصفّاش',
  },
  blockerHints: {
    active_order: 'استنى لما يوصل، أو الغيه.',
    active_job: 'خلّصها أو سيبها لكابتن تاني.',
    active_vendor_order: 'خلّصها أو الغيها الأول.',
    open_dispute: 'استنى قرار الدعم.',
    captain_balance: 'ورّد الكاش اللي عليك، أو استلم أرباحك.',
    vendor_balance: 'صفّيه مع الدعم الأول.',
  },
  walletWarning: 'لسه في محفظتك. اصرفهم الأول عشان ميضيعوش عليك.',
  erasedTitle: 'اللي هيروح مع حسابك',
  erased: { profile: 'بياناتك', health: 'بياناتك الطبية', listings: 'إعلاناتك ورسايلك' },
  erasedHints: {
    profile: 'الاسم والرقم والعناوين والمستندات.',
    health: 'الروشتات والأدوية. والحجوزات الجاية هتتلغي.',
    listings: 'بصورها، وتعليقاتك في التقييمات.',
  },
  vendorHint: 'هيتقفل نهائي، وفريقه مش هيقدر يدخله.',
  points: 'نقاطك',
  retained: 'بنحتفظ بمبالغ طلباتك القديمة عشان الحسابات، من غير اسمك ولا رقمك ولا عنوانك.',
  offline: 'محتاج إنترنت عشان تحذف حسابك.',
  delete: 'احذف حسابي',
  confirmTitle: 'تحذف حسابك؟',
  confirmMessage: 'بياناتك هتتمسح حالًا، وهتخرج من كل الموبايلات.',
  confirmWallet: 'هتخسر {{amount}} في محفظتك.',
  confirm: 'احذف نهائي',
  deleted: 'حسابك اتحذف.',
};

export const privacyErrors = {
  deletion_blocked: 'مينفعش تحذف حسابك دلوقتي. السبب مكتوب في الصفحة.',
};
