export const pharmacy = {};

export const pharmacyErrors = {};
