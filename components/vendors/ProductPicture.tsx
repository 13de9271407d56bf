import type { ComponentProps } from 'react';

import { Picture } from '@/components/ui/Illustration';
import { ILLUSTRATION_FILLS } from '@/constants/theme';
import type { ProductOut, VendorCategory } from '@/lib/api/generated';
import { getIllustration } from '@/lib/vendors/illustrations';

type ProductPictureProps = Pick<ComponentProps<typeof Picture>, 'size' | 'isFullWidth' | 'radius'> & {
  product: Pick<ProductOut, 'id' | 'illustration' | 'image_id'>;
  category: VendorCategory;
};

/** The fill varies by id, so that products with the same illustration differ in colour. */
export function ProductPicture({ product, category, ...props }: ProductPictureProps) {
  const fill = ILLUSTRATION_FILLS[product.id.charCodeAt(product.id.length - 1) % ILLUSTRATION_FILLS.length];
  return (
    <Picture illustration={getIllustration(product, category)} imageId={product.image_id} fill={fill} {...props} />
  );
}
