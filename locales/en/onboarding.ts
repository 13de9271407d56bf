export const onboarding = {};

export const onboardingErrors = {
  vendor_application_pending: 'You already have an application under review.',
  vendor_application_locked: 'This application can’t be changed now.',
  captain_application_locked: 'You’ve already applied as a captain.',
};
