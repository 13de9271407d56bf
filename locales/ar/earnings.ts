export const earnings = {
  today: 'أرباح النهارده',
  week: 'آخر 7 أيام',
  orders_zero: 'مفيش طلبات',
  orders_one: 'طلب واحد',
  orders_two: 'طلبين',
  orders_few: '{{count}} طلبات',
  orders_many: '{{count}} طلب',
  orders_other: '{{count}} طلب',
  owed: {
    title: 'كاش عليك لسَبَت',
    hint: 'اللي حصّلته بعد خصم أرباحك',
  },
  due: {
    title: 'مستحقاتك عند سَبَت',
    hint: 'لسه متصرفتش',
  },
  cashCollected: 'حصّلت {{amount}}',
  prepaid: 'مدفوع مقدمًا',
  noJobsTitle: 'مفيش توصيلات لسه',
  noJobsMessage: 'خليك متصل، وأرباح كل طلب هتظهر هنا.',
  noSalesTitle: 'مفيش مبيعات لسه',
  noSalesMessage: 'كل طلب يتوصّل هيظهر هنا بعد خصم العمولة.',
  weekdays: {
    saturday: 'سبت',
    sunday: 'حد',
    monday: 'اتنين',
    tuesday: 'تلات',
    wednesday: 'أربع',
    thursday: 'خميس',
    friday: 'جمعة',
  },
};

export const earningsErrors = {};
