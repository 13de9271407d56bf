import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { ProductOut } from '@/lib/api/generated';

export function ProductBadges({ product }: { product: ProductOut }) {
  const { t } = useTranslation();
  if (!product.in_stock) return <Badge tone="danger" label={t('vendors.product.outOfStock')} />;
  if (!product.requires_prescription) return null;
  return <Badge tone="brand" icon="document-text" label={t('vendors.product.prescription')} />;
}
