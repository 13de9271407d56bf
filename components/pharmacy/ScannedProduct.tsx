import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ProductBadges } from '@/components/vendors/ProductBadges';
import { ProductPicture } from '@/components/vendors/ProductPicture';
import type { ProductOut } from '@/lib/api/generated';
import { useProductQuantity } from '@/lib/cart/cartStore';
import { useFormatter } from '@/lib/i18n/format';
import { openRequestForm } from '@/lib/pharmacy/requests';

export function ScannedProduct({ product }: { product: ProductOut }) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const quantity = useProductQuantity(product.id);
  return (
    <Card aria-live="polite" className="gap-3">
      <View className="flex-row items-center gap-3">
        <ProductPicture product={product} category="pharmacy" size={56} />
        <View className="flex-1 gap-1">
          <Text weight="bold">{pickName(product)}</Text>
          <View className="flex-row flex-wrap gap-1">
            {quantity > 0 && <Badge tone="success" icon="checkmark" label={t('pharmacy.scan.inCart', { quantity })} />}
            <ProductBadges product={product} />
          </View>
        </View>
        <Text weight="black">{formatMoney(product.price_egp)}</Text>
      </View>
      {!product.in_stock && (
        <Button
          isCompact
          title={t('pharmacy.scan.askNearby')}
          onPress={() => openRequestForm({ kind: 'text', text: pickName(product) })}
        />
      )}
    </Card>
  );
}
