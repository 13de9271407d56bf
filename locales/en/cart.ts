export const cart = {};

export const cartErrors = {};
