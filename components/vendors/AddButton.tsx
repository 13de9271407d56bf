import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import type { ProductOut } from '@/lib/api/generated';
import { decrementProduct, useProductQuantity } from '@/lib/cart/cartStore';
import { useFormatter } from '@/lib/i18n/format';

/** A plus button that becomes a stepper. It is the only part of a product that subscribes to the cart. */
export function AddButton({ product, onAdd }: { product: ProductOut; onAdd(): void }) {
  const { t } = useTranslation();
  const name = useFormatter().pickName(product);
  const quantity = useProductQuantity(product.id);
  if (quantity === 0) {
    return <IconButton variant="primary" icon="add" label={t('vendors.product.add', { name })} onPress={onAdd} />;
  }
  return (
    <Stepper
      label={name}
      value={quantity}
      onChange={(value) => (value < quantity ? decrementProduct(product.id) : onAdd())}
    />
  );
}
