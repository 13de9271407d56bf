export const moderation = {
  open: 'إبلاغ أو حظر',
  report: 'إبلاغ',
  reportHint: 'فريق سَبَت هيراجع البلاغ، ومحدش هيعرف إنه منك.',
  reasons: {
    scam: 'نصب أو احتيال',
    offensive: 'محتوى مسيء',
    prohibited: 'ممنوع أو مخالف للقانون',
    misleading: 'معلومات مضللة',
    other: 'سبب تاني',
  },
  note: 'تحب تضيف حاجة؟ (اختياري)',
  chooseReason: 'اختار السبب',
  sendReport: 'ابعت البلاغ',
  reported: 'شكرًا. هنراجع بلاغك.',
  block: 'حظر',
  blockName: 'حظر {{name}}',
  blockHint: 'مش هتشوف إعلاناته ولا تعليقاته، ومحدش فيكم هيقدر يراسل التاني.',
  blocked: 'تم الحظر',
  unblock: 'فك الحظر',
  blockedPeople: 'المحظورين',
  emptyTitle: 'مفيش حد محظور',
  emptyMessage: 'تقدر تحظر أي حد من إعلانه أو تعليقه أو محادثتك معاه.',
};

export const moderationErrors = {
  own_content: 'مينفعش تحظر نفسك.',
};
