import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProduct, createVendor } from '@/tests/support/catalogFactories';
import type { RecordedRequest } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const PRODUCT_COUNT = 10_000;
const PAGE_SIZE = 100;
const PRODUCTS_ROUTE = 'GET /vendors/vendor-1/products';
// FlashList's Jest setup measures every row as 100 points and the viewport as 900. A row holds two products.
const PAGE_HEIGHT = (PAGE_SIZE / 2) * 100;
const VIEWPORT = { width: 400, height: 900 };

function getProductPage({ query }: RecordedRequest) {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + PAGE_SIZE;
  const items = Array.from({ length: PAGE_SIZE }, (_, offset) =>
    createProduct({ id: `product-${startIndex + offset}`, name_en: `Product ${startIndex + offset}` }),
  );
  return { items, next_cursor: endIndex < PRODUCT_COUNT ? String(endIndex) : null };
}

async function renderCatalog() {
  const { requests } = await renderApp('/vendors/vendor-1', {
    routes: { 'GET /vendors/vendor-1': createVendor(), [PRODUCTS_ROUTE]: getProductPage },
  });
  await screen.findByText('Product 0');
  return {
    getRequestedCursors: () =>
      requests.filter(({ route }) => route === PRODUCTS_ROUTE).map(({ query }) => query.get('cursor')),
  };
}

async function scrollToOffset(y: number) {
  const list = screen.container.queryAll(({ type, props }) => type === 'RCTScrollView' && !props.horizontal).at(-1);
  await fireEvent.scroll(list!, {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: VIEWPORT, contentSize: { ...VIEWPORT } },
  });
}

test('a 10,000-product catalog loads a page only when the end of the previous one is near', async () => {
  const { getRequestedCursors } = await renderCatalog();
  expect(getRequestedCursors()).toEqual(['']);

  await scrollToOffset(PAGE_HEIGHT - VIEWPORT.height);

  await waitFor(() => expect(getRequestedCursors()).toEqual(['', '100']));
});

test('a 10,000-product catalog mounts only the rows near the viewport', async () => {
  await renderCatalog();

  await scrollToOffset(PAGE_HEIGHT - VIEWPORT.height);
  await screen.findByText('Product 100');
  await scrollToOffset(2 * PAGE_HEIGHT - VIEWPORT.height);
  await screen.findByText('Product 200');

  expect(screen.queryByText('Product 0')).toBeNull();
  expect(screen.getAllByText(/^Product \d+$/).length).toBeLessThan(50);
});
