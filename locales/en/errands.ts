export const errands = {};

export const errandsErrors = {
  receipt_required: 'Photograph the receipt and enter its amount first.',
  receipt_not_approved: 'The customer hasn’t approved the receipt.',
  receipt_changed: 'The receipt has changed. Take another look.',
};
