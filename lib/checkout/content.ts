import { router } from 'expo-router';
import { create } from 'zustand';

import { useSelectedAddress } from '@/lib/addresses/selectedAddress';
import type { OrderRequest } from '@/lib/api/generated';
import { clearCart, useCartStore } from '@/lib/cart/cartStore';
import { buildOrderLines } from '@/lib/cart/lines';
import { onSignOut } from '@/lib/session/sessionStore';

export type OrderContent = OrderRequest['content'];

type PendingCheckout = { content: OrderContent; onPlaced?(): void };

const usePendingCheckoutStore = create<{ pending: PendingCheckout | null }>(() => ({ pending: null }));

onSignOut(() => usePendingCheckoutStore.setState({ pending: null }));

/** Opens Checkout for anything other than the cart. `onPlaced` runs before Checkout closes every screen above the tabs. */
export function startCheckout(content: OrderContent, onPlaced?: () => void): void {
  usePendingCheckoutStore.setState({ pending: { content, onPlaced } });
  router.push({ pathname: '/checkout', params: { type: content.type } });
}

type CheckoutSource = {
  isEmpty: boolean;
  /** Whether the order goes to the selected address, which the customer can change in Checkout. */
  usesSelectedAddress: boolean;
  /** Undefined while there is nothing to order or no address. */
  content: OrderContent | undefined;
  onPlaced?(): void;
};

/** `type` is the route parameter that `startCheckout` sets; without it, the source is the cart. */
export function useCheckoutSource(type: string | undefined): CheckoutSource {
  const { vendor, lines } = useCartStore();
  const pending = usePendingCheckoutStore((state) => state.pending);
  const address = useSelectedAddress();

  if (type) {
    return { isEmpty: !pending, usesSelectedAddress: false, content: pending?.content, onPlaced: pending?.onPlaced };
  }
  const content: OrderContent | undefined =
    vendor && address
      ? { type: 'vendor', vendor_id: vendor.id, address_id: address.id, lines: buildOrderLines(lines) }
      : undefined;
  return { isEmpty: !vendor, usesSelectedAddress: true, content, onPlaced: clearCart };
}
