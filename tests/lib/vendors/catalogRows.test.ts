import { selectCatalogRows } from '@/lib/vendors/catalogRows';
import { createProduct } from '@/tests/support/catalogFactories';

function selectRowIds(...pages: string[][]): string[][] | undefined {
  const data = {
    pageParams: [],
    pages: pages.map((ids) => ({ items: ids.map((id) => createProduct({ id, section_id: id.charAt(0) })) })),
  };
  return selectCatalogRows(data).pages[0]?.items.map((row) => row.products.map(({ id }) => id));
}

test('a new section starts a new row', () => {
  expect(selectRowIds(['a1', 'a2', 'a3', 'b1'])).toEqual([['a1', 'a2'], ['a3'], ['b1']]);
});

test('a row continues across pages', () => {
  expect(selectRowIds(['a1'], ['a2'])).toEqual([['a1', 'a2']]);
});
