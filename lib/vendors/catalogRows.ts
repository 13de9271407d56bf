import type { InfiniteData } from '@tanstack/react-query';

import type { ProductOut } from '@/lib/api/generated';

export const COLUMN_COUNT = 2;

/** One row of the product grid. A row never mixes sections. */
export type CatalogRow = { id: string; sectionId: string; isSectionStart: boolean; products: ProductOut[] };

function groupIntoRows(products: ProductOut[]): CatalogRow[] {
  const rows: CatalogRow[] = [];
  for (const product of products) {
    const lastRow = rows.at(-1);
    const isSectionStart = lastRow?.sectionId !== product.section_id;
    if (lastRow && !isSectionStart && lastRow.products.length < COLUMN_COUNT) lastRow.products.push(product);
    else rows.push({ id: product.id, sectionId: product.section_id, isSectionStart, products: [product] });
  }
  return rows;
}

/** Joins the pages first, because a row can span two of them. */
export function selectCatalogRows(data: InfiniteData<{ items: ProductOut[] }>): InfiniteData<{ items: CatalogRow[] }> {
  return { ...data, pages: [{ items: groupIntoRows(data.pages.flatMap((page) => page.items)) }] };
}
