export const listings = {};

export const listingsErrors = {};
