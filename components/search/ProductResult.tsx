import { router } from 'expo-router';
import { View } from 'react-native';

import { Picture } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AddButton } from '@/components/vendors/AddButton';
import { OpenBadge } from '@/components/vendors/OpenBadge';
import { ProductBadges } from '@/components/vendors/ProductBadges';
import type { ProductActions } from '@/components/vendors/useProductActions';
import { DeliveryFacts } from '@/components/vendors/VendorFacts';
import type { ProductOut, VendorOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { saveCurrentSearch } from '@/lib/search/searchStore';
import { getIllustration } from '@/lib/vendors/illustrations';

type ProductResultProps = { product: ProductOut; vendor: VendorOut; actions: ProductActions };

export function ProductResult({ product, vendor, actions }: ProductResultProps) {
  const { formatMoney, pickName } = useFormatter();

  function openInCatalog(): void {
    saveCurrentSearch();
    router.push({ pathname: '/vendors/[vendorId]', params: { vendorId: vendor.id, productId: product.id } });
  }

  function addProduct(): void {
    saveCurrentSearch();
    actions.addProduct(vendor, product);
  }

  return (
    <View>
      <Touchable className="gap-2 rounded-card bg-surface p-3" onPress={openInCatalog}>
        <View className="flex-row gap-3">
          <Picture illustration={getIllustration(product, vendor.category)} imageId={product.image_id} size={72} />
          <View className="flex-1">
            <Text weight="bold" numberOfLines={2}>
              {pickName(product)}
            </Text>
            <View className="min-h-control justify-center">
              <Text variant="button" weight="black">
                {formatMoney(product.price_egp)}
              </Text>
            </View>
          </View>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Text variant="caption" weight="bold" color="muted" numberOfLines={1} className="shrink grow">
            {pickName(vendor)}
          </Text>
          <ProductBadges product={product} />
          {!vendor.is_open && <OpenBadge vendor={vendor} />}
          {vendor.delivery && <DeliveryFacts delivery={vendor.delivery} />}
        </View>
      </Touchable>
      <View className="absolute end-3 top-10">
        <AddButton product={product} onAdd={addProduct} />
      </View>
    </View>
  );
}
