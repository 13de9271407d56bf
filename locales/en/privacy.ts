export const privacy = {
  title: 'This can’t be undone',
  message: 'You can sign up again with the same number, but you’ll start from scratch.',
  blockedTitle: 'Not just yet',
  blockedMessage: 'You can delete your account once the following is settled.',
  blockers: {
    active_order: 'You have an order in progress',
    active_job: 'You have a delivery in progress',
    active_vendor_order: 'Your business has open orders',
    open_dispute: 'A problem is under review',
    captain_balance: 'Your captain balance isn’t settled',
    vendor_balance: 'Your business balance isn’t settled',
  },
  blockerHints: {
    active_order: 'Wait for it to arrive, or cancel it.',
    active_job: 'Finish it or release it first.',
    active_vendor_order: 'Complete or cancel them first.',
    open_dispute: 'Wait for support’s decision.',
    captain_balance: 'Hand in the cash you owe, or collect your earnings.',
    vendor_balance: 'Settle it with support first.',
  },
  walletWarning: 'is still in your wallet. Spend it first, or you’ll lose it.',
  erasedTitle: 'What goes with your account',
  erased: { profile: 'Your details', health: 'Your health records', listings: 'Your listings and messages' },
  erasedHints: {
    profile: 'Name, number, addresses and documents.',
    health: 'Prescriptions and medicines. Upcoming bookings are cancelled.',
    listings: 'With their photos, and your review comments.',
  },
  vendorHint: 'Closes for good, and its team loses access.',
  points: 'Your points',
  retained: 'We keep the amounts of past orders for our accounts, without your name, number or address.',
  offline: 'You need a connection to delete your account.',
  delete: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmMessage: 'Your data is erased right away, and you’re signed out on every phone.',
  confirmWallet: 'You’ll lose the {{amount}} in your wallet.',
  confirm: 'Delete for good',
  deleted: 'Your account was deleted.',
};

export const privacyErrors = {
  deletion_blocked: 'Your account can’t be deleted yet. The reason is on this page.',
};
