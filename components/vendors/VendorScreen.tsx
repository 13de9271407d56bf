import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { CartBar } from '@/components/cart/CartBar';
import { Header } from '@/components/ui/Header';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import type { VendorDetail } from '@/lib/api/generated';
import { getProductOptions } from '@/lib/api/queries';
import { useVendorQuery } from '@/lib/vendors/queries';

import { CatalogBrowser } from './CatalogBrowser';
import { CatalogSearch } from './CatalogSearch';
import { ProductGridSkeleton } from './ProductGrid';
import { type ProductActions, useProductActions } from './useProductActions';

/** The `productId` parameter opens that product's sheet. */
export function VendorScreen() {
  const { vendorId, productId } = useLocalSearchParams<{ vendorId: string; productId?: string }>();
  const vendorQuery = useVendorQuery(vendorId);
  const { actions, sheets } = useProductActions();
  const [isSearching, setIsSearching] = useState(false);
  const vendor = vendorQuery.data;

  if (!vendor) {
    return (
      <Screen header={<Header title="" />}>
        <View className="px-gutter">
          <QueryPlaceholder query={vendorQuery} skeleton={<ProductGridSkeleton />} />
        </View>
      </Screen>
    );
  }
  return (
    <Screen>
      {isSearching ? (
        <CatalogSearch vendor={vendor} actions={actions} onClose={() => setIsSearching(false)} />
      ) : (
        <CatalogBrowser vendor={vendor} actions={actions} onSearch={() => setIsSearching(true)} />
      )}
      <CartBar vendorId={vendor.id} />
      {sheets}
      {productId !== undefined && <LinkedProductOpener productId={productId} vendor={vendor} actions={actions} />}
    </Screen>
  );
}

type LinkedProductOpenerProps = { productId: string; vendor: VendorDetail; actions: ProductActions };

function LinkedProductOpener({ productId, vendor, actions }: LinkedProductOpenerProps) {
  const { data: product, isFetchedAfterMount } = useQuery({
    ...getProductOptions({ path: { product_id: productId } }),
    refetchOnMount: 'always',
  });
  const isReady = isFetchedAfterMount && product?.vendor_id === vendor.id;
  const openProduct = useEffectEvent(() => product && actions.openProduct(vendor, product));

  useEffect(() => {
    if (isReady) openProduct();
  }, [isReady]);

  return null;
}
