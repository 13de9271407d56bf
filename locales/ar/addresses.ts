export const addresses = {};

export const addressesErrors = {};
