/** The vendor categories that have a catalog. */
export const SHOP_CATEGORIES = ['food', 'grocery', 'pharmacy', 'store'] as const;

export type ShopCategory = (typeof SHOP_CATEGORIES)[number];

export function parseShopCategory(value: string | undefined): ShopCategory {
  return SHOP_CATEGORIES.find((category) => category === value) ?? 'food';
}
