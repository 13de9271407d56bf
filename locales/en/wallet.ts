export const wallet = {
  title: 'Wallet',
  balance: 'Available balance',
  topUp: 'Top up by card',
  topUpTitle: 'Top up your wallet',
  amount: 'Amount',
  continueToPayment: 'Continue to payment',
  emptyTitle: 'No transactions yet',
  emptyMessage: 'Top-ups, payments and refunds will appear here.',
  orderNumber: 'Order {{number}}',
  kinds: {
    topup: 'Card top-up',
    payment: 'Order payment',
    refund: 'Refund',
    adjust: 'Adjustment by support',
    errand_settle: 'Unspent errand budget',
    settlement: 'Delivered order',
    deposit: 'Cash deposit',
    payout: 'Payout',
  },
  points: {
    title: 'Points',
    balance: 'Your balance',
    value: 'Worth {{amount}}',
    rules: 'Earn 1 point for every EGP 10. 100 points take EGP 5 off, up to 20% of an order’s subtotal.',
    emptyTitle: 'No points yet',
    emptyMessage: 'You earn them when an order is delivered.',
    startOrdering: 'Start ordering',
    reasons: {
      earned: 'Earned on an order',
      redeemed: 'Used on an order',
      returned: 'Returned to you',
    },
  },
  payment: {
    title: 'Card payment',
    pending: {
      title: 'Waiting for your payment',
      message: 'Pay {{amount}} on the secure payment page.',
    },
    paid: {
      title: 'Payment received',
      message: 'We received {{amount}}. Thank you!',
    },
    declined: {
      title: 'The card was declined',
      message: 'Nothing was charged for the {{amount}} payment.',
    },
    timed_out: {
      title: 'The payment didn’t go through',
      message: 'The bank didn’t answer. If {{amount}} was charged after all, we’ll count it or refund it.',
    },
    openPage: 'Open the payment page',
    viewOrder: 'View order',
    backToWallet: 'Back to wallet',
    unpaidTitle: 'Your order is on hold',
    unpaidMessage: 'Pay before the timer ends, or it will be cancelled.',
    payByCard: 'Pay by card',
    switchToCash: 'Switch to cash',
  },
};

export const walletErrors = {};
