import { act, fireEvent, screen } from '@testing-library/react-native';

import { useCartStore } from '@/lib/cart/cartStore';
import { createProduct, createVendor } from '@/tests/support/catalogFactories';
import { createErrorResponse, NETWORK_FAILURE } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const LOOKUP_ROUTE = 'GET /vendors/vendor-1/products/by-barcode';

async function scanBarcode(lookupResponse: object, callbackCount = 1) {
  const app = await renderApp('/pharmacy/scan?vendorId=vendor-1', {
    routes: { 'GET /vendors/vendor-1': createVendor({ category: 'pharmacy' }), [LOOKUP_ROUTE]: lookupResponse },
  });
  await screen.findByText('Point the camera at the barcode');
  await act(async () => {
    for (let index = 0; index < callbackCount; index++) globalThis.sabatScanBarcode?.('6223000000014');
  });
  return app;
}

test('five callbacks for one code make one request and a quantity of one', async () => {
  const { requests } = await scanBarcode(createProduct(), 5);

  expect(await screen.findByText('1 in your cart')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === LOOKUP_ROUTE)).toHaveLength(1);
});

test('an out-of-stock match is not added, and can be requested from nearby pharmacies', async () => {
  await scanBarcode(createProduct({ in_stock: false }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Ask nearby pharmacies' }));

  expect(await screen.findByLabelText('Medicines you need')).toHaveDisplayValue('Rice');
  expect(useCartStore.getState().lines).toEqual([]);
});

test.each([
  [createErrorResponse(422, 'invalid_input'), /barcode isn’t valid/],
  [NETWORK_FAILURE, /We can’t connect/],
])('a failed lookup names its cause at the field: %#', async (failure, expectedMessage) => {
  await scanBarcode(failure);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
