import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/theme';
import type { ProductOut, VendorDetail } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { type CatalogRow, COLUMN_COUNT } from '@/lib/vendors/catalogRows';

import { AddButton } from './AddButton';
import { ProductBadges } from './ProductBadges';
import { ProductPicture } from './ProductPicture';
import type { ProductActions } from './useProductActions';

const PICTURE_HEIGHT = 108;

type GridProps = { vendor: VendorDetail; actions: ProductActions };

export function ProductRow({ row, ...props }: GridProps & { row: CatalogRow }) {
  const { pickName } = useFormatter();
  const section = row.isSectionStart && props.vendor.sections.find(({ id }) => id === row.sectionId);
  return (
    <View className="gap-2">
      {section && <SectionTitle title={pickName(section)} />}
      <View className="flex-row gap-3">
        {/* Index keys let the list recycle a row's views. */}
        {row.products.map((product, index) => (
          <ProductCard key={index} product={product} {...props} />
        ))}
        {row.products.length < COLUMN_COUNT && <View className="flex-1" />}
      </View>
    </View>
  );
}

function ProductCard({ product, vendor, actions }: GridProps & { product: ProductOut }) {
  const { t } = useTranslation();
  const { formatMoney, pickName, pickText } = useFormatter();
  const description = pickText(product.description_ar, product.description_en);
  const isDescriptionShown = product.sale_unit === 'piece' && description !== '';
  return (
    <View className="flex-1 rounded-card bg-surface">
      <Touchable flex={1} className="px-2 pt-2" onPress={() => actions.openProduct(vendor, product)}>
        <View className={product.in_stock ? '' : 'opacity-40'}>
          <ProductPicture
            product={product}
            category={vendor.category}
            size={PICTURE_HEIGHT}
            isFullWidth
            radius={radii.row}
          />
        </View>
        <View className="grow px-1 pb-1 pt-1.5">
          <Text weight="bold" numberOfLines={2}>
            {pickName(product)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {isDescriptionShown ? description : t(`vendors.saleUnits.${product.sale_unit}`)}
          </Text>
        </View>
        <View className="absolute start-3 top-3 items-start gap-1">
          <ProductBadges product={product} />
        </View>
      </Touchable>
      <View className="flex-row flex-wrap items-center px-2 pb-2">
        <Text weight="black" className="ps-1">
          {formatMoney(product.price_egp)}
        </Text>
        <View className="min-h-control grow items-end">
          {product.in_stock && <AddButton product={product} onAdd={() => actions.addProduct(vendor, product)} />}
        </View>
      </View>
    </View>
  );
}
