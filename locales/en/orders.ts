export const orders = {};

export const ordersErrors = {
  invalid_transition: 'The order isn’t at that step yet.',
  order_cancelled: 'This order has been cancelled.',
  cancellation_not_allowed: 'It’s too late to cancel: the captain already has the order.',
  job_ended: 'This job is no longer yours.',
  line_not_reducible: 'Items can’t be changed now.',
  report_not_allowed: 'A problem can be reported from pickup until 7 days after delivery.',
  dispute_resolved: 'This problem has already been resolved.',
};
