export const onboarding = {};

export const onboardingErrors = {
  vendor_application_pending: 'عندك طلب انضمام لسه بنراجعه.',
  vendor_application_locked: 'مينفعش تعدّل الطلب ده دلوقتي.',
  captain_application_locked: 'إنت قدّمت ككابتن قبل كده.',
};
