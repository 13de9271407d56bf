export const medicines = {};

export const medicinesErrors = {};
