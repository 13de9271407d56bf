import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Row';
import { ProductPicture } from '@/components/vendors/ProductPicture';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ProductOut } from '@/lib/api/generated';
import { searchMarketplaceOptions } from '@/lib/api/queries';
import { useFormatter } from '@/lib/i18n/format';
import { joinParts } from '@/lib/text';
import { type Destination, SEARCH_CACHE_OPTIONS, useDestination } from '@/lib/vendors/queries';

const MIN_SEARCH_LENGTH = 3;
const SUGGESTION_COUNT = 3;

type ProductFieldProps = { searchText: string; value: ProductOut | null; onChange(product: ProductOut | null): void };

/** The product that Reorder adds to the cart. Until one is chosen, it suggests those that match `searchText`. */
export function ProductField({ searchText, value, onChange }: ProductFieldProps) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const destination = useDestination();
  const q = useDebouncedValue(searchText.trim());
  if (value) {
    return (
      <Row
        leading={<ProductPicture product={value} category="pharmacy" size={40} />}
        title={pickName(value)}
        subtitle={t('medicines.form.productHint')}
        trailing={
          <IconButton
            variant="subtle"
            icon="close"
            label={t('medicines.form.removeProduct')}
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }
  if (!destination || q.length < MIN_SEARCH_LENGTH) return null;
  return <ProductSuggestions q={q} destination={destination} onSelect={onChange} />;
}

type ProductSuggestionsProps = { q: string; destination: Destination; onSelect(product: ProductOut): void };

function ProductSuggestions({ q, destination, onSelect }: ProductSuggestionsProps) {
  const { t } = useTranslation();
  const { pickName, formatMoney } = useFormatter();
  const { data } = useQuery({ ...searchMarketplaceOptions({ query: { q, ...destination } }), ...SEARCH_CACHE_OPTIONS });
  // A medicine with a similar name is a different medicine.
  if (!data || data.is_approximate) return null;
  const suggestions = data.products.flatMap((product) => {
    const vendor = data.product_vendors.find(({ id }) => id === product.vendor_id);
    return vendor?.category === 'pharmacy' ? { product, vendor } : [];
  });
  if (suggestions.length === 0) return null;
  return (
    <FieldFrame label={t('medicines.form.suggestions')}>
      <RowGroup>
        {suggestions.slice(0, SUGGESTION_COUNT).map(({ product, vendor }) => (
          <Row
            key={product.id}
            leading={<ProductPicture product={product} category="pharmacy" size={40} />}
            title={pickName(product)}
            subtitle={joinParts(formatMoney(product.price_egp), pickName(vendor))}
            trailing={<Icon name="add" />}
            onPress={() => onSelect(product)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
