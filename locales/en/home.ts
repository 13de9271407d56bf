export const home = {
  headline: 'What can we get you?',
  wallet: 'Wallet',
  points: 'Your points',
  allActiveOrders: 'All active orders ({{total}})',
  services: {
    food: 'Food',
    grocery: 'Grocery',
    pharmacy: 'Pharmacy',
    store: 'Stores',
    parcel: 'Parcels',
    errand: 'Captain',
    rentals: 'Rentals',
    medical: 'Medical',
    used: 'Used',
  },
};
