export const bookings = {};

export const bookingsErrors = {};
