export const adminErrors = {
  review_not_allowed: 'This decision doesn’t apply to the application’s current status.',
  captain_unavailable: 'This captain can’t take the order right now.',
  order_disputed: 'This order has an open dispute. Resolve it first.',
  payout_too_large: 'The payout is more than the balance.',
  own_role_not_revocable: 'Only another admin can remove your role.',
};
