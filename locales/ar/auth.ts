export const auth = {
  signInTitle: 'كل طلباتك لحد باب البيت',
  signInMessage: 'اكتب رقم موبايلك وهنبعتلك كود تأكيد في رسالة.',
  phone: 'رقم الموبايل',
  sendCode: 'ابعت الكود',
  verifyTitle: 'اكتب الكود',
  verifyMessage: 'بعتنا كود من 6 أرقام على {{phone}}',
  code: 'كود التأكيد',
  confirm: 'تأكيد',
  resend: 'ابعت كود جديد',
  resendIn: 'كود جديد بعد {{time}}',
  codeResent: 'بعتنالك كود جديد.',
  nameTitle: 'اسمك إيه؟',
  nameMessage: 'عشان الكابتن يعرف يسأل على مين.',
  name: 'الاسم',
  start: 'يلا بينا',
  useAnotherNumber: 'ادخل برقم تاني',
};

export const authErrors = {
  wrong_code: 'الكود مش صح. المحاولات الباقية: {{count}}.',
  code_expired: 'الكود ده مبقاش شغال. اطلب كود جديد.',
  sms_unavailable: 'معرفناش نبعت الكود. جرّب تاني.',
};
