import * as Haptics from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type CartVendor, replaceCart, useCartStore } from '@/lib/cart/cartStore';
import { type CartLine, MAX_LINE_COUNT, mergeLines } from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';
import { showToast } from '@/lib/toast';

/** `onDone` runs once the cart has changed, and not if the user keeps the other vendor's cart. */
export type ChangeCart = (vendor: CartVendor, lines: CartLine[], onDone?: () => void) => void;

type CartActions = {
  addToCart: ChangeCart;
  /** Makes `lines` the whole cart, for a reorder. It asks first unless the cart is empty. */
  fillCart: ChangeCart;
  /** Render this once in the screen. */
  confirmSheet: ReactElement;
};

type PendingChange = { currentVendor: CartVendor; vendor: CartVendor; lines: CartLine[]; onDone?(): void };

const commitCart: ChangeCart = (vendor, lines, onDone) => {
  replaceCart(vendor, lines);
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  onDone?.();
};

/** Adds to the cart, and asks before clearing another vendor's items. */
export function useAddToCart(): CartActions {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  const fillCart: ChangeCart = (vendor, lines, onDone) => {
    const currentVendor = useCartStore.getState().vendor;
    if (!currentVendor) return commitCart(vendor, lines, onDone);
    setPendingChange({ currentVendor, vendor, lines, onDone });
    setIsOpen(true);
  };

  const addToCart: ChangeCart = (vendor, lines, onDone) => {
    const cart = useCartStore.getState();
    if (cart.vendor?.id !== vendor.id) return fillCart(vendor, lines, onDone);
    const mergedLines = mergeLines([...cart.lines, ...lines]);
    if (mergedLines.length > MAX_LINE_COUNT) return showToast(t('cart.full', { limit: MAX_LINE_COUNT }), 'danger');
    commitCart(vendor, mergedLines, onDone);
  };

  function confirmChange(): void {
    setIsOpen(false);
    if (pendingChange) commitCart(pendingChange.vendor, pendingChange.lines, pendingChange.onDone);
  }

  const confirmSheet = (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t('cart.switchTitle')}
      message={t('cart.switchMessage', { name: pendingChange && pickName(pendingChange.currentVendor) })}
      confirmTitle={t('cart.switchConfirm')}
      isDestructive={false}
      onConfirm={confirmChange}
    />
  );
  return { addToCart, fillCart, confirmSheet };
}
