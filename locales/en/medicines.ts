export const medicines = {};

export const medicinesErrors = {
  medicine_limit_reached: 'You can save up to {{limit}} medicines. Remove one first.',
};
