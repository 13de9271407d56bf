export const earnings = {
  today: 'Earned today',
  week: 'Last 7 days',
  orders_one: '{{count}} order',
  orders_other: '{{count}} orders',
  owed: {
    title: 'Cash you owe Sabat',
    hint: 'Cash collected, less your earnings',
  },
  due: {
    title: 'Sabat owes you',
    hint: 'Not yet paid out',
  },
  cashCollected: 'Collected {{amount}}',
  prepaid: 'Prepaid',
  noJobsTitle: 'No deliveries yet',
  noJobsMessage: 'Go online, and each job’s earning will appear here.',
  noSalesTitle: 'No sales yet',
  noSalesMessage: 'Each delivered order appears here, after commission.',
  weekdays: {
    saturday: 'Sat',
    sunday: 'Sun',
    monday: 'Mon',
    tuesday: 'Tue',
    wednesday: 'Wed',
    thursday: 'Thu',
    friday: 'Fri',
  },
};
