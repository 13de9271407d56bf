import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { AddButton } from '@/components/vendors/AddButton';
import { OpenBadge } from '@/components/vendors/OpenBadge';
import { ProductBadges } from '@/components/vendors/ProductBadges';
import { ProductPicture } from '@/components/vendors/ProductPicture';
import type { ProductActions } from '@/components/vendors/useProductActions';
import { DeliveryFacts } from '@/components/vendors/VendorFacts';
import type { ProductOut, VendorOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { saveCurrentSearch } from '@/lib/search/searchStore';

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
    <View className="gap-2 rounded-card bg-surface p-3">
      <View className="flex-row items-center gap-2">
        <Touchable flex={1} className="flex-row items-center gap-3" onPress={openInCatalog}>
          <ProductPicture product={product} category={vendor.category} size={68} />
          <View className="flex-1">
            <Text weight="bold" numberOfLines={3}>
              {pickName(product)}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {pickName(vendor)}
            </Text>
            <Text variant="button" weight="black">
              {formatMoney(product.price_egp)}
            </Text>
          </View>
        </Touchable>
        <AddButton product={product} onAdd={addProduct} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        {vendor.delivery && <DeliveryFacts delivery={vendor.delivery} />}
        <View className="grow" />
        <ProductBadges product={product} />
        <OpenBadge vendor={vendor} />
      </View>
    </View>
  );
}
