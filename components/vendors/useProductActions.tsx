import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddToCart } from '@/components/cart/useAddToCart';
import type { ProductOut } from '@/lib/api/generated';
import type { CartVendor } from '@/lib/cart/cartStore';
import { type CartLine, createLine } from '@/lib/cart/lines';

import { ProductSheet } from './ProductSheet';

export type ProductActions = {
  openProduct(vendor: CartVendor, product: ProductOut): void;
  /** Adds one, or opens the sheet if the product has options. */
  addProduct(vendor: CartVendor, product: ProductOut): void;
};

/** The actions of a list of products, and the sheets that they open, which the screen renders once. */
export function useProductActions(): { actions: ProductActions; sheets: ReactElement } {
  const { t } = useTranslation();
  const { addToCart, confirmSheet } = useAddToCart();
  const [selection, setSelection] = useState<{ vendor: CartVendor; line: CartLine } | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openProduct(vendor: CartVendor, product: ProductOut): void {
    setSelection({ vendor, line: createLine(product) });
    setIsOpen(true);
  }

  function addProduct(vendor: CartVendor, product: ProductOut): void {
    if (product.options.length > 0) openProduct(vendor, product);
    else addToCart(vendor, [createLine(product)]);
  }

  const sheets = (
    <>
      {selection && (
        <ProductSheet
          initialLine={selection.line}
          category={selection.vendor.category}
          submitTitle={t('vendors.product.addToCart')}
          isOpen={isOpen}
          onClose={() => setIsOpen(false)}
          onSubmit={(line) => addToCart(selection.vendor, [line], () => setIsOpen(false))}
        />
      )}
      {confirmSheet}
    </>
  );
  return { actions: { openProduct, addProduct }, sheets };
}
