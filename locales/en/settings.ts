export const settings = {
  title: 'Settings',
  language: 'Language',
  callSupport: 'Call support',
  notifications: 'Notification settings',
  notificationsIntro: 'Choose what alerts you. Everything still arrives in your inbox.',
  requiredNotifications: 'Alerts about your account, and about your work as a business or captain, are always on.',
  categories: {
    orders: 'Orders',
    prescriptions: 'Prescriptions',
    bookings: 'Medical bookings',
    listings: 'Rentals and used items',
    wallet: 'Wallet',
  },
  categoryHints: {
    orders: 'From acceptance to your door',
    prescriptions: 'Offers from pharmacies',
    bookings: 'Confirmations and changes',
    listings: 'Messages and booking requests',
    wallet: 'Top-ups and refunds',
  },
};
