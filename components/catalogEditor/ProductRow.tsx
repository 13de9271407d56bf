import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Illustration';
import { SwitchTrack } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import type { StaffProduct } from '@/lib/api/generated';
import { setProductStockMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { getIllustration } from '@/lib/vendors/illustrations';

export function ProductRow({ product, onPress }: { product: StaffProduct; onPress(): void }) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const vendor = useCurrentVendor();
  const update = useApiMutation({ ...setProductStockMutation(), invalidates: ['catalog'], scope: { id: product.id } });
  // The list recycles rows, so the pending request may concern another product.
  const isUpdating = update.isPending && update.variables.path.product_id === product.id;
  const isInStock = isUpdating ? update.variables.body.in_stock : product.in_stock;

  function toggleStock(): void {
    void Haptics.selectionAsync();
    update.mutate({ path: { vendor_id: vendor.id, product_id: product.id }, body: { in_stock: !isInStock } });
  }

  return (
    <View className="flex-row items-center rounded-card bg-surface">
      <Touchable flex={1} onPress={onPress} className="flex-row items-center gap-3 py-2.5 ps-2.5">
        <View className={isInStock ? '' : 'opacity-40'}>
          <Picture illustration={getIllustration(product, vendor.category)} imageId={product.image_id} size={60} />
        </View>
        <View className="flex-1">
          <Text weight="bold" numberOfLines={2}>
            {pickName(product)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text weight="black">{formatMoney(product.price_egp)}</Text>
            <Text variant="caption" color="muted">
              {t(`vendors.saleUnits.${product.sale_unit}`)}
            </Text>
            {product.requires_prescription && <Badge tone="brand" label={t('vendors.product.prescription')} />}
          </View>
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-checked={isInStock}
        aria-label={t('catalogEditor.stockLabel', { name: pickName(product) })}
        onPress={toggleStock}
        className="min-w-20 items-center p-2.5"
      >
        <SwitchTrack isOn={isInStock} />
        <Text variant="caption" weight="bold" color={isInStock ? 'success' : 'danger'}>
          {t(isInStock ? 'catalogEditor.inStock' : 'catalogEditor.soldOut')}
        </Text>
      </Touchable>
    </View>
  );
}
