export const captain = {};

export const captainErrors = {};
