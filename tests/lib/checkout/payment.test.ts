import { buildPaymentFields, calculateShortfall, listBanknoteOptions } from '@/lib/checkout/payment';

test('the shortfall is exact to the piastre', () => {
  expect(calculateShortfall('229.26', '100.10')).toBe(129.16);
});

test('banknote options are the round sums above the cash amount', () => {
  expect(listBanknoteOptions(214)).toEqual([250, 300, 400, 500]);
});

test('a wallet that covers the total sends no shortfall method or banknote', () => {
  const fields = buildPaymentFields({ method: 'wallet', shortfallMethod: 'cash', banknote: 200 }, '229.00', '300.00');

  expect(fields).toEqual({ payment_method: 'wallet', shortfall_method: null, banknote: null });
});

test('a banknote that no longer covers the total is dropped', () => {
  const fields = buildPaymentFields({ method: 'cash', shortfallMethod: null, banknote: 200 }, '229.00', '0.00');

  expect(fields.banknote).toBeNull();
});
