export const onboarding = {};

export const onboardingErrors = {};
