export const medicines = {
  title: 'My medicines',
  add: 'Add a medicine',
  edit: 'Edit medicine',
  editNamed: 'Edit {{name}}',
  emptyTitle: 'Never run out',
  emptyMessage: 'Save what you take regularly, and we’ll remind you before it runs out.',
  permissionReason: 'Allow notifications to get refill reminders.',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  interval_one: 'Refill every day',
  interval_other: 'Refill every {{count}} days',
  remaining_zero: 'Run out',
  remaining_one: '{{count}} day left',
  remaining_other: '{{count}} days left',
  refillDue: 'Time to reorder',
  remindOn: 'Reminder on {{date}}',
  reorder: 'Reorder',
  deleteTitle: 'Delete this medicine?',
  deleteMessage: 'Its reminders will stop.',
  form: {
    name: 'Medicine',
    namePlaceholder: 'Name and strength',
    suggestions: 'From nearby pharmacies',
    productHint: 'Reorder adds this to your cart.',
    removeProduct: 'Remove the product',
    interval: 'How many days does it last?',
    remaining: 'Days left now (optional)',
    remainingHint: 'Leave it empty if you just bought it.',
  },
  reminder: {
    title: 'Time for a refill',
    body: 'One of your medicines is about to run out.',
  },
};

export const medicinesErrors = {
  medicine_limit_reached: 'You can save up to {{limit}} medicines. Remove one first.',
};
