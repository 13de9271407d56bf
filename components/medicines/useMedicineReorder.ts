import { router } from 'expo-router';

import type { ChangeCart } from '@/components/cart/useAddToCart';
import { type ChronicMedicineOut, getVendor } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useCartStore } from '@/lib/cart/cartStore';
import { createLine } from '@/lib/cart/lines';
import { openRequestForm } from '@/lib/pharmacy/requests';
import { useDestination } from '@/lib/vendors/queries';

/** Puts the medicine in the cart. Without a product that can be delivered, it opens a request to nearby pharmacies. */
export function useMedicineReorder({ name, product }: ChronicMedicineOut, addToCart: ChangeCart) {
  const destination = useDestination();
  return useApiMutation({
    async mutationFn() {
      if (!product?.in_stock) return undefined;
      const { data: vendor } = await getVendor({ path: { vendor_id: product.vendor_id }, query: destination });
      return destination && !vendor.delivery ? undefined : vendor;
    },
    onSuccess(vendor) {
      const openCart = () => router.push('/cart');
      if (!vendor || !product) openRequestForm({ kind: 'text', text: name });
      else if (useCartStore.getState().lines.some((line) => line.product.id === product.id)) openCart();
      else if (product.options.length > 0) router.push(`/vendors/${vendor.id}?productId=${product.id}`);
      else addToCart(vendor, [createLine(product)], openCart);
    },
  });
}
