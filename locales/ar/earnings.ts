export const earnings = {};

export const earningsErrors = {};
