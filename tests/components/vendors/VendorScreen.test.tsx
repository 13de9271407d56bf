import { fireEvent, screen } from '@testing-library/react-native';

import * as ProductBadgesModule from '@/components/vendors/ProductBadges';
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

test('adding a product re-renders no product card', async () => {
  const renderBadges = jest.spyOn(ProductBadgesModule, 'ProductBadges');
  await renderVendor({}, [createProduct(), createProduct({ id: 'product-2', name_en: 'Milk' })]);
  expect(renderBadges).toHaveBeenCalled();
  renderBadges.mockClear();

  await fireEvent.press(screen.getByRole('button', { name: 'Add Rice' }));

  expect(screen.getByRole('button', { name: /View cart/ })).toHaveTextContent(/EGP 100/);
  expect(renderBadges).not.toHaveBeenCalled();
});

test('declining to switch vendor keeps the cart', async () => {
  replaceCart(createVendor({ id: 'vendor-2' }), [createLine(createProduct({ id: 'product-9' }))]);
  await renderVendor();

  await fireEvent.press(screen.getByRole('button', { name: 'Add Rice' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));

  expect(useCartStore.getState().lines.map(({ product }) => product.id)).toEqual(['product-9']);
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
