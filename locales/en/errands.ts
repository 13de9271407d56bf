export const errands = {};

export const errandsErrors = {};
