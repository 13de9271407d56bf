import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CartBar } from '@/components/cart/CartBar';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { Screen } from '@/components/ui/Screen';
import type { VendorDetail } from '@/lib/api/generated';
import { getProductOptions } from '@/lib/api/queries';
import { useVendorQuery } from '@/lib/vendors/queries';

import { CatalogBrowser } from './CatalogBrowser';
import { CatalogSearch } from './CatalogSearch';
import { type ProductActions, useProductActions } from './useProductActions';
import { VendorSkeleton } from './VendorSkeleton';

/** The `productId` parameter opens that product's sheet. */
export function VendorScreen() {
  const { t } = useTranslation();
  const { vendorId, productId } = useLocalSearchParams<{ vendorId: string; productId?: string }>();
  const vendorQuery = useVendorQuery(vendorId);
  const { actions, sheets } = useProductActions();
  const [isSearching, setIsSearching] = useState(false);
  const vendor = vendorQuery.data;

  if (!vendor) {
    const isLoading = !vendorQuery.isPaused && !vendorQuery.isError;
    return isLoading ? (
      <VendorSkeleton />
    ) : (
      <PlaceholderScreen title={t('vendors.catalog.title')} query={vendorQuery} />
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
