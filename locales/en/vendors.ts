export const vendors = {};

export const vendorsErrors = {};
