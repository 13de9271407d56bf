import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BarcodeScanner } from '@/components/camera/BarcodeScanner';
import { CartBar } from '@/components/cart/CartBar';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { FormSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { useProductActions } from '@/components/vendors/useProductActions';
import { radii } from '@/constants/theme';
import { getErrorCode, getErrorResponse, translateError } from '@/lib/api/errors';
import { getProductByBarcode, type ProductOut } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { openRequestForm } from '@/lib/pharmacy/requests';
import { formatBarcode } from '@/lib/text';
import { useVendorQuery } from '@/lib/vendors/queries';

import { ScannedProduct } from './ScannedProduct';

const VIEWFINDER_HEIGHT = 280;

/** Returns the GTIN of a valid barcode that matched no product. */
function getUnknownBarcode(error: unknown): string | undefined {
  const gtin = getErrorResponse(error)?.details.barcode;
  return typeof gtin === 'string' ? gtin : undefined;
}

export function ScanScreen() {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams<{ vendorId: string }>();
  const vendorQuery = useVendorQuery(vendorId);
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { actions, sheets } = useProductActions();
  const [product, setProduct] = useState<ProductOut>();
  const lookup = useApiMutation({
    mutationFn: (barcode: string) => getProductByBarcode({ path: { vendor_id: vendorId }, query: { barcode } }),
    onSuccess({ data }) {
      setProduct(data);
      if (data.in_stock && vendorQuery.data) actions.addProduct(vendorQuery.data, data);
    },
    onError(error) {
      const gtin = getUnknownBarcode(error);
      if (gtin) openRequestForm({ vendorId, kind: 'text', barcode: formatBarcode(gtin) });
    },
  });

  function describeLookupError(): string | undefined {
    if (!lookup.error || getUnknownBarcode(lookup.error)) return undefined;
    const isInvalid = getErrorCode(lookup.error) === 'invalid_input';
    return isInvalid ? t('fieldErrors.invalid_barcode') : translateError(lookup.error, t);
  }

  const skeleton = (
    <>
      <Skeleton height={VIEWFINDER_HEIGHT} radius={radii.sheet} />
      <FormSkeleton fieldCount={1} />
    </>
  );

  return (
    <Screen>
      <ScrollScreen header={<Header title={t('pharmacy.scan.title')} />}>
        {product && <ScannedProduct product={product} />}
        <QueryContent query={vendorQuery} skeleton={skeleton}>
          {() =>
            // The camera must not keep scanning behind another screen.
            isFocused ? (
              <BarcodeScanner
                viewfinderHeight={VIEWFINDER_HEIGHT}
                isLoading={lookup.isPending}
                error={describeLookupError()}
                onScan={(text) => lookup.mutate(text)}
              />
            ) : (
              skeleton
            )
          }
        </QueryContent>
      </ScrollScreen>
      {/* Above the keyboard, the bar would cover the barcode field. */}
      {!isKeyboardVisible && <CartBar vendorId={vendorId} />}
      {sheets}
    </Screen>
  );
}
