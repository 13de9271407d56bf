export const checkout = {};

export const checkoutErrors = {};
