import { fireEvent, screen } from '@testing-library/react-native';

import { replaceCart } from '@/lib/cart/cartStore';
import { createLine } from '@/lib/cart/lines';
import { createProduct, createVendor } from '@/tests/support/catalogFactories';
import { renderApp } from '@/tests/support/renderApp';

const RICE = createProduct();
const MILK = createProduct({ id: 'product-2', name_en: 'Milk', price_egp: '40.00' });

beforeEach(() => replaceCart(createVendor(), [createLine(RICE), createLine(MILK)]));

test('the cart shows current prices', async () => {
  await renderApp('/cart', { routes: { 'GET /products': [{ ...RICE, price_egp: '110.00' }, MILK] } });

  expect(await screen.findByRole('button', { name: /Go to checkout.*EGP 150/ })).toBeOnTheScreen();
});

test('a deleted product blocks checkout until it is removed', async () => {
  await renderApp('/cart', { routes: { 'GET /products': [RICE] } });
  const removeButton = await screen.findByRole('button', { name: 'Remove unavailable items' });
  expect(screen.getByRole('button', { name: /Go to checkout/ })).toBeDisabled();

  await fireEvent.press(removeButton);

  expect(screen.getByRole('button', { name: /Go to checkout/ })).toBeEnabled();
  expect(screen.queryByText('Milk')).toBeNull();
});
