import type { IllustrationName } from '@/constants/illustrations';
import type { Illustration, VendorCategory } from '@/lib/api/generated';

const CATEGORY_ILLUSTRATIONS = {
  food: 'burger',
  grocery: 'cart',
  pharmacy: 'pill',
  store: 'shopping_bags',
  medical: 'stethoscope',
  rental: 'car',
} satisfies Record<VendorCategory, IllustrationName>;

export function getCategoryIllustration(category: VendorCategory): IllustrationName {
  return CATEGORY_ILLUSTRATIONS[category];
}

/** Returns the vendor's or product's own illustration, else that of the vendor's category. */
export function getIllustration(
  record: { illustration: Illustration | null },
  category: VendorCategory,
): IllustrationName {
  return record.illustration ?? getCategoryIllustration(category);
}
