import { fireEvent, screen } from '@testing-library/react-native';

import * as TextModule from '@/components/ui/Text';
import * as AddButtonModule from '@/components/vendors/AddButton';
import type { ProductOut, VendorDetail } from '@/lib/api/generated';
import { replaceCart, useCartStore } from '@/lib/cart/cartStore';
import { createLine } from '@/lib/cart/lines';
import { createProduct, createVendor } from '@/tests/support/catalogFactories';
import { renderApp } from '@/tests/support/renderApp';

async function renderVendor(vendorValues: Partial<VendorDetail> = {}, items: ProductOut[] = [createProduct()]) {
  await renderApp('/vendors/vendor-1', {
    routes: {
      'GET /vendors/vendor-1': createVendor(vendorValues),
      'GET /vendors/vendor-1/products': { items, next_cursor: null },
    },
  });
  await screen.findByText('Rice');
}

test('adding a product re-renders only its add button and the cart bar', async () => {
  const renderText = jest.spyOn(TextModule, 'Text');
  const renderAddButton = jest.spyOn(AddButtonModule, 'AddButton');
  await renderVendor({}, [createProduct(), createProduct({ id: 'product-2', name_en: 'Milk' })]);
  renderText.mockClear();
  renderAddButton.mockClear();

  await fireEvent.press(screen.getByRole('button', { name: 'Add Rice' }));

  expect(renderAddButton.mock.calls.map(([{ product }]) => product.name_en)).toEqual(['Rice']);
  expect(new Set(renderText.mock.calls.map(([{ children }]) => children))).toEqual(
    new Set([1, 'View cart', 'EGP 100']),
  );
});

test('declining to switch vendor keeps the cart', async () => {
  replaceCart(createVendor({ id: 'vendor-2' }), [createLine(createProduct({ id: 'product-9' }))]);
  await renderVendor();

  await fireEvent.press(screen.getByRole('button', { name: 'Add Rice' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));

  expect(useCartStore.getState().lines.map(({ product }) => product.id)).toEqual(['product-9']);
});

test('a cart of 100 lines accepts no other product', async () => {
  const lines = Array.from({ length: 100 }, (_, index) => createLine(createProduct({ id: `other-${index}` })));
  replaceCart(createVendor(), lines);
  await renderVendor();

  await fireEvent.press(screen.getByRole('button', { name: 'Add Rice' }));

  expect(await screen.findByText(/up to 100 different items/)).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toHaveLength(100);
});

test('an out-of-stock product cannot be added', async () => {
  await renderVendor({}, [createProduct({ in_stock: false })]);

  expect(screen.getByText('Out of stock')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Rice' })).toBeNull();
});

test.each([
  [{ is_open: false }, /You can still schedule/],
  [{ is_open: false, is_paused: true }, /Not taking orders/],
  [{ delivery: null }, /doesn’t deliver to your address/],
])('a vendor with %j says why it cannot deliver now', async (values, expectedText) => {
  await renderVendor(values);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
