export const errands = {
  title: 'Shop with a captain',
  introTitle: 'Anything, from any store',
  introMessage: 'Write your list. A captain buys it, sends you the receipt and brings it over.',
  items: 'What should we buy?',
  itemsPlaceholder: '2 litres of milk\nA pack of AA batteries',
  itemsHint: 'Add brands, sizes and quantities.',
  budget: 'Budget',
  budgetHint: 'Roughly what the items cost, up to EGP 2,000. You pay what the receipt says.',
  allowance: 'The captain can go up to 20% over your budget. Anything more needs your approval.',
  storeName: 'Store name (optional)',
  storePlaceholder: 'Any store',
  storeLocation: 'Store location (optional)',
  storeLocationHint: 'Without one, the captain picks a store near you.',
  removeStoreLocation: 'Remove the location',
  deliverTo: 'Deliver to',
};

export const errandsErrors = {
  receipt_required: 'Photograph the receipt and enter its amount first.',
  receipt_not_approved: 'The customer hasn’t approved the receipt.',
  receipt_changed: 'The receipt has changed. Take another look.',
};
