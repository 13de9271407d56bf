export const parcels = {};

export const parcelsErrors = {};
