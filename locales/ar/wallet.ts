export const wallet = {
  title: 'المحفظة',
  balance: 'الرصيد المتاح',
  topUp: 'اشحن بالكارت',
  topUpTitle: 'اشحن محفظتك',
  amount: 'المبلغ',
  continueToPayment: 'كمّل للدفع',
  emptyTitle: 'مفيش حركات لسه',
  emptyMessage: 'الشحن والدفع والفلوس الراجعة هتظهر هنا.',
  orderNumber: 'طلب {{number}}',
  kinds: {
    topup: 'شحن بالكارت',
    payment: 'دفع طلب',
    refund: 'استرداد',
    adjust: 'تعديل من الدعم',
    errand_settle: 'باقي ميزانية المشتريات',
    settlement: 'طلب اتوصّل',
    deposit: 'توريد كاش',
    payout: 'صرف مستحقات',
  },
  points: {
    title: 'نقاطك',
    balance: 'رصيدك',
    value: 'تساوي {{amount}}',
    rules: 'بتكسب نقطة على كل 10 ج.م. كل 100 نقطة تخصم 5 ج.م، لحد 20% من المجموع الفرعي.',
    emptyTitle: 'مفيش نقاط لسه',
    emptyMessage: 'هتكسبها أول ما طلبك يوصل.',
    startOrdering: 'اطلب دلوقتي',
    reasons: {
      earned: 'كسبتها من طلب',
      redeemed: 'استخدمتها في طلب',
      returned: 'رجعتلك',
    },
  },
  payment: {
    title: 'الدفع بالكارت',
    pending: {
      title: 'مستنيين الدفع',
      message: 'ادفع {{amount}} في صفحة الدفع الآمنة.',
    },
    paid: {
      title: 'الدفع تم',
      message: 'استلمنا {{amount}}. شكرًا!',
    },
    declined: {
      title: 'الكارت اترفض',
      message: 'مبلغ {{amount}} متخصمش من الكارت.',
    },
    timed_out: {
      title: 'الدفع منجحش',
      message: 'البنك مردش. لو {{amount}} اتخصموا هنحسبهم أو نرجعهم.',
    },
    openPage: 'افتح صفحة الدفع',
    viewOrder: 'تابع الطلب',
    backToWallet: 'ارجع للمحفظة',
    unpaidTitle: 'طلبك مستني الدفع',
    unpaidMessage: 'ادفع قبل ما الوقت يخلص عشان ميتلغيش.',
    payByCard: 'ادفع بالكارت',
    switchToCash: 'حوّل لكاش',
  },
};

export const walletErrors = {};
