export const onboarding = {
  submit: 'Send application',
  documentHint: 'A clear photo of the whole document. Only our review team sees it.',
  categories: {
    food: 'Restaurant',
    grocery: 'Grocery',
    pharmacy: 'Pharmacy',
    store: 'Store',
    medical: 'Clinic or lab',
    rental: 'Cars or property',
  },
  vendor: {
    title: 'Sell on Sabat',
    progress: '{{step}} of {{total}}',
    steps: {
      category: { title: 'What’s your business?', hint: 'Five short steps to reach your neighbourhood.' },
      identity: { title: 'Tell us about it', hint: 'This is how customers will find you.' },
      area: { title: 'Where are you?', hint: 'Put the pin on your front door.' },
      hours: { title: 'When are you open?', hint: 'Tap a day to change its hours.' },
      photos: { title: 'Licence and photos', hint: 'The last step before we review it.' },
    },
    licence: 'Business licence',
    licenceMissing: 'Add a photo of your licence.',
    nextStep: 'Add what you offer and welcome customers',
    start: 'Open my business',
  },
  captain: {
    title: 'Be a captain',
    hint: 'Work when you like and earn on every delivery.',
    name: 'Captain account',
    vehicle: 'What will you deliver on?',
    vehicles: { motorcycle: 'Motorcycle', bicycle: 'Bicycle', car: 'Car' },
    plate: 'Number plate',
    idPhoto: 'National ID',
    idPhotoMissing: 'Add a photo of your national ID.',
    nextStep: 'Go online and take your first job',
    start: 'Start working',
  },
  status: {
    sent: 'Application sent',
    done: 'OK',
    edit: 'Edit and send again',
    pending: {
      title: 'Under review',
      message: 'We’ll notify you as soon as there’s a decision.',
      review: 'We’re checking your details',
    },
    approved: { title: 'You’re approved!', message: 'Welcome to Sabat. You can start right away.', review: 'Approved' },
    rejected: {
      title: 'Not approved yet',
      message: 'Fix what’s noted below and send your application again.',
      review: 'Changes needed',
    },
    suspended: {
      title: 'Suspended',
      message: 'You can’t take work until our team lifts the suspension. You can still order as a customer.',
    },
  },
};

export const onboardingErrors = {
  vendor_application_pending: 'You already have an application under review.',
  vendor_application_locked: 'This application can’t be changed now.',
  captain_application_locked: 'You’ve already applied as a captain.',
};
