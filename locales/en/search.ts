export const search = {
  title: 'Search',
  placeholder: 'A dish, a medicine or a store',
  recent: 'Recent searches',
  clearRecent: 'Clear all',
  ideasTitle: 'Need an idea?',
  ideas: {
    stew: 'Koshari',
    pizza: 'Pizza',
    wrap: 'Shawarma',
    milk: 'Milk',
    cheese: 'Cheese',
    bread: 'Bread',
    pill: 'Vitamin',
    coffee: 'Coffee',
    charger: 'Charger',
  },
  vendors: 'Places',
  products: 'Products',
  approximate: 'No exact match. These have similar names.',
  notListed: 'Not what you’re after?',
  emptyTitle: 'We couldn’t find it',
  emptyMessage: 'Nobody near you lists “{{text}}”, but we can still get it.',
  askPharmacies: 'Ask nearby pharmacies',
};

export const searchErrors = {};
