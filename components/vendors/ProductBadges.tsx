import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { ProductOut } from '@/lib/api/generated';

export function ProductBadges({ product }: { product: ProductOut }) {
  const { t } = useTranslation();
  return (
    <>
      {!product.in_stock && <Badge tone="danger" label={t('vendors.product.outOfStock')} />}
      {product.requires_prescription && (
        <Badge tone="brand" icon="document-text" label={t('vendors.product.prescription')} />
      )}
    </>
  );
}
