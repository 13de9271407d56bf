import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ProductBadges } from '@/components/vendors/ProductBadges';
import { ProductPicture } from '@/components/vendors/ProductPicture';
import type { VendorCategory } from '@/lib/api/generated';
import { updateLine } from '@/lib/cart/cartStore';
import {
  type CartLine,
  estimateSubtotal,
  getSelectedChoices,
  isLineOrderable,
  MAX_LINE_QUANTITY,
} from '@/lib/cart/lines';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';

type CartLineCardProps = { line: CartLine; category: VendorCategory; onEdit(): void };

export function CartLineCard({ line, category, onEdit }: CartLineCardProps) {
  const { t } = useTranslation();
  const { formatMoney, pickName } = useFormatter();
  const { product } = line;
  const name = pickName(product);
  const unit = product.sale_unit !== 'piece' && t(`vendors.saleUnits.${product.sale_unit}`);
  const details = joinParts(unit, ...getSelectedChoices(line).map(pickName));
  return (
    <View className="flex-row items-center gap-2 rounded-card bg-surface p-3">
      <Touchable
        flex={1}
        accessibilityHint={t('cart.editLine', { name })}
        className="flex-row items-center gap-3"
        onPress={onEdit}
      >
        <ProductPicture product={product} category={category} size={56} />
        <View className="flex-1 items-start">
          <Text weight="bold">{name}</Text>
          {details !== '' && (
            <Text variant="caption" color="muted">
              {details}
            </Text>
          )}
          {line.note !== '' && (
            <Text variant="caption" color="brand-ink" numberOfLines={2}>
              {line.note}
            </Text>
          )}
          <Text weight="black">{formatMoney(estimateSubtotal([line]))}</Text>
          <ProductBadges product={product} />
          {product.in_stock && !isLineOrderable(line) && <Badge tone="danger" label={t('cart.optionsChanged')} />}
        </View>
      </Touchable>
      <Stepper
        label={name}
        value={line.quantity}
        max={MAX_LINE_QUANTITY}
        onChange={(quantity) => updateLine(line, { quantity })}
      />
    </View>
  );
}
