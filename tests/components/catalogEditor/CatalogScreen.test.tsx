import { fireEvent, screen } from '@testing-library/react-native';

import type { StaffProduct } from '@/lib/api/generated';
import { createMembership, createProfile } from '@/tests/support/factories';
import { NETWORK_FAILURE, type Routes } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

jest.mock('expo-haptics');

const VENDOR_PATH = '/staff/vendors/vendor-1';
const RICE: StaffProduct = {
  id: 'product-1',
  section_id: 'section-1',
  name_ar: 'أرز',
  name_en: '',
  description_ar: '',
  description_en: '',
  price_egp: '35.00',
  sale_unit: 'kg',
  barcode: null,
  options: [],
  in_stock: true,
  requires_prescription: false,
  illustration: null,
  image_id: null,
};

function renderEditor(location: string, products: StaffProduct[], routes: Routes = {}) {
  return renderApp(location, {
    mode: { role: 'vendor', vendorId: 'vendor-1' },
    routes: {
      'GET /me': createProfile({ roles: ['customer', 'vendor'], vendors: [createMembership()] }),
      [`GET ${VENDOR_PATH}/sections`]: [{ id: 'section-1', name_ar: 'بقالة', name_en: 'Pantry', product_count: 1 }],
      [`GET ${VENDOR_PATH}/products`]: { items: products, next_cursor: null },
      ...routes,
    },
  });
}

test('an empty catalog offers adding a product and importing a file', async () => {
  await renderEditor('/staff/catalog', []);

  expect(await screen.findByRole('button', { name: /Add the first product/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from a file' })).toBeOnTheScreen();
});

test('the stock switch moves before the server answers, and returns when the request fails', async () => {
  const { promise, resolve } = Promise.withResolvers();
  await renderEditor('/staff/catalog', [RICE], { [`PUT ${VENDOR_PATH}/products/product-1/stock`]: () => promise });

  await fireEvent.press(await screen.findByRole('switch', { name: 'أرز is in stock' }));
  await screen.findByRole('switch', { checked: false });
  resolve(NETWORK_FAILURE);

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('a grocery product has no prescription switch', async () => {
  await renderEditor('/staff/catalog-product', []);
  await screen.findByLabelText('Price');

  expect(screen.queryByText('Needs a prescription')).not.toBeOnTheScreen();
});
