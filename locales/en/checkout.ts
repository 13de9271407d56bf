export const checkout = {};

export const checkoutErrors = {
  product_unavailable: 'Something in your cart is no longer available.',
  invalid_choices: 'The options of an item have changed. Please add it again.',
  price_changed: 'The total has changed. Please check it and confirm again.',
  invalid_schedule: 'That time isn’t available. Choose another.',
  prescription_required: 'Add a photo of your prescription first.',
  distance_too_long: 'We deliver up to {{limit}} km.',
  card_unavailable: 'Card payment isn’t available right now.',
  payment_closed: 'This payment is no longer open.',
  refund_too_large: 'You can refund up to EGP {{limit}}.',
};
