export const home = {
  headline: 'What can we get you?',
  wallet: 'Wallet',
  points: 'Your points',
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

export const homeErrors = {};
