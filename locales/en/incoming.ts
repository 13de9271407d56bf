export const incoming = {};

export const incomingErrors = {};
