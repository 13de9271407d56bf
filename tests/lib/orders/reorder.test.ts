import { planReorder, selectOrdersToRepeat } from '@/lib/orders/reorder';
import { createOptionGroup, createProduct } from '@/tests/support/catalogFactories';
import { createCustomerOrder, createDeliveredOrder, createOrderLine } from '@/tests/support/orderFactories';

test('a reorder uses the current product and the quantity first ordered', () => {
  const product = createProduct({ price_egp: '110.00' });

  const { lines } = planReorder([createOrderLine({ quantity: 1, ordered_quantity: 3, note: 'Fine' })], [product]);

  expect(lines).toEqual([{ product, choiceIds: [], quantity: 3, note: 'Fine' }]);
});

test.each([
  ['deleted', []],
  ['out of stock', [createProduct({ in_stock: false })]],
  ['missing a newly required choice', [createProduct({ options: [createOptionGroup({ large: '5.00' })] })]],
])('a product that is %s is unavailable', (_, products) => {
  const line = createOrderLine();

  expect(planReorder([line], products)).toEqual({ lines: [], unavailableLines: [line] });
});

test('only the newest delivered order of each vendor is offered again', () => {
  const orders = [
    createCustomerOrder({ id: 'open' }),
    createDeliveredOrder({ id: 'newer' }),
    createDeliveredOrder({ id: 'older' }),
    createDeliveredOrder({ id: 'parcel', vendor_id: null, items: [] }),
  ];

  expect(selectOrdersToRepeat(orders).map(({ id }) => id)).toEqual(['newer']);
});
