import type { VendorCategory } from '@/lib/api/generated';

/** The vendor categories that have a catalog. */
const SHOP_CATEGORIES = ['food', 'grocery', 'pharmacy', 'store'] as const;

export type ShopCategory = (typeof SHOP_CATEGORIES)[number];

export function parseShopCategory(value: string | undefined): ShopCategory {
  return SHOP_CATEGORIES.find((category) => category === value) ?? 'food';
}

export function hasDelivery(category: VendorCategory): boolean {
  return SHOP_CATEGORIES.some((shopCategory) => shopCategory === category);
}
