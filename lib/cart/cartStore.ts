import type { ProductOut, VendorOut } from '@/lib/api/generated';
import { createAccountStore } from '@/lib/session/accountStorage';

import { type CartLine, countItems, getLineKey, mergeLines } from './lines';

export type CartVendor = Pick<VendorOut, 'id' | 'category' | 'name_ar' | 'name_en' | 'illustration' | 'logo_image_id'>;

/** `vendor` is null exactly when `lines` is empty. */
export type Cart = { vendor: CartVendor | null; lines: CartLine[] };

const EMPTY_CART: Cart = { vendor: null, lines: [] };

export const useCartStore = createAccountStore<Cart>('cart', EMPTY_CART);

export function clearCart(): void {
  useCartStore.setState(EMPTY_CART);
}

export function replaceCart(vendor: CartVendor, lines: CartLine[]): void {
  const { id, category, name_ar, name_en, illustration, logo_image_id } = vendor;
  const mergedLines = mergeLines(lines);
  if (mergedLines.length === 0) return clearCart();
  useCartStore.setState({
    vendor: { id, category, name_ar, name_en, illustration, logo_image_id },
    lines: mergedLines,
  });
}

function mapLines(transform: (line: CartLine) => CartLine): void {
  const { vendor, lines } = useCartStore.getState();
  if (vendor) replaceCart(vendor, lines.map(transform));
}

/** A quantity of zero removes the line. */
export function updateLine(line: CartLine, changes: Partial<CartLine>): void {
  const key = getLineKey(line);
  mapLines((candidate) => (getLineKey(candidate) === key ? { ...candidate, ...changes } : candidate));
}

/** Takes one off the product's most recently added line. */
export function decrementProduct(productId: string): void {
  const line = useCartStore.getState().lines.findLast(({ product }) => product.id === productId);
  if (line) updateLine(line, { quantity: line.quantity - 1 });
}

/** Replaces the snapshots of `requestedIds`. A product that the server did not return becomes out of stock. */
export function refreshProducts(requestedIds: string[], products: ProductOut[]): void {
  mapLines((line) => {
    if (!requestedIds.includes(line.product.id)) return line;
    const product = products.find(({ id }) => id === line.product.id) ?? { ...line.product, in_stock: false };
    return { ...line, product };
  });
}

export function useCartItemCount(): number {
  return useCartStore(({ lines }) => countItems(lines));
}

/** Selects a number, so a component re-renders only when its own product's quantity changes. */
export function useProductQuantity(productId: string): number {
  return useCartStore(({ lines }) => countItems(lines.filter(({ product }) => product.id === productId)));
}
