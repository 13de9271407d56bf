export const rating = {};

export const ratingErrors = {};
