import type { CatalogColumn } from '@/lib/api/generated';

/** Gives the file column at `index` to `column`, and takes `column` from the file column that had it. */
export function assignColumn(mapping: CatalogColumn[], index: number, column: CatalogColumn): CatalogColumn[] {
  return mapping.map((current, currentIndex) => {
    if (currentIndex === index) return column;
    return current === column ? 'ignored' : current;
  });
}

const IDENTIFYING_COLUMNS: CatalogColumn[] = ['name_ar', 'name_en', 'barcode'];

/** Returns the next column that the user must choose, or null when the file can be previewed. */
export function getMissingColumn(mapping: CatalogColumn[]): 'name' | 'price' | null {
  if (!mapping.some((column) => IDENTIFYING_COLUMNS.includes(column))) return 'name';
  return mapping.includes('price_egp') ? null : 'price';
}
