import type { OrderRequest, PaymentMethod } from '@/lib/api/generated';

export type PaymentChoice = {
  method: PaymentMethod;
  shortfallMethod: 'cash' | 'card' | null;
  banknote: number | null;
};

export const DEFAULT_PAYMENT_CHOICE: PaymentChoice = { method: 'cash', shortfallMethod: null, banknote: null };

const BANKNOTE_STEPS = [50, 100, 200, 500];

/** Returns what the wallet does not cover, in EGP. */
export function calculateShortfall(total: string, walletBalance: string): number {
  return Math.max(Math.round((Number(total) - Number(walletBalance)) * 100), 0) / 100;
}

export function calculateCashAmount(choice: PaymentChoice, total: string, walletBalance: string): number {
  if (choice.method === 'cash') return Number(total);
  return choice.method === 'wallet' && choice.shortfallMethod === 'cash' ? calculateShortfall(total, walletBalance) : 0;
}

/** Returns the round sums above `cashAmount` that a customer is likely to hand over. */
export function listBanknoteOptions(cashAmount: number): number[] {
  const sums = BANKNOTE_STEPS.map((step) => Math.ceil(cashAmount / step) * step);
  return [...new Set(sums)].filter((sum) => sum > cashAmount).sort((first, second) => first - second);
}

/** Drops the parts of the choice that do not apply to this total. */
export function buildPaymentFields(
  choice: PaymentChoice,
  total: string,
  walletBalance: string,
): Pick<OrderRequest, 'payment_method' | 'shortfall_method' | 'banknote'> {
  const hasShortfall = choice.method === 'wallet' && calculateShortfall(total, walletBalance) > 0;
  const cashAmount = calculateCashAmount(choice, total, walletBalance);
  const needsChange = cashAmount > 0 && (choice.banknote ?? 0) > cashAmount;
  return {
    payment_method: choice.method,
    shortfall_method: hasShortfall ? choice.shortfallMethod : null,
    banknote: needsChange ? choice.banknote : null,
  };
}
