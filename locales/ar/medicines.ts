export const medicines = {};

export const medicinesErrors = {
  medicine_limit_reached: 'تقدر تحفظ لحد {{limit}} دوا. امسح واحد الأول.',
};
