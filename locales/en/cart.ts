export const cart = {
  title: 'Your cart',
  open: 'Cart',
  view: 'View cart',
  checkout: 'Go to checkout',
  addMore: 'Add more items',
  feesHint: 'Delivery and service fees are added at checkout.',
  emptyTitle: 'Your cart is empty',
  emptyMessage: 'Pick a restaurant or a shop and fill it up.',
  browse: 'Start shopping',
  clear: 'Empty cart',
  clearTitle: 'Empty your cart?',
  clearMessage: 'Everything in it will be removed.',
  switchTitle: 'Start a new cart?',
  switchMessage: 'Your cart has items from {{name}}. Starting a new one removes them.',
  switchConfirm: 'Start a new cart',
  editLine: 'Edit {{name}}',
  optionsChanged: 'Choose options again',
  unavailableNotice: 'Some items are no longer available as you chose them.',
  removeUnavailable: 'Remove unavailable items',
  prescriptionNotice: 'You’ll be asked for a prescription photo at checkout.',
};

export const cartErrors = {};
