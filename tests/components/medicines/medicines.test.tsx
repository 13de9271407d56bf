import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ChronicMedicineOut } from '@/lib/api/generated';
import { createProduct, createVendor } from '@/tests/support/catalogFactories';
import { renderApp } from '@/tests/support/renderApp';

const MEDICINE: ChronicMedicineOut = {
  id: 'medicine-1',
  name: 'Concor',
  product: null,
  interval_days: 30,
  last_ordered: '2027-01-11',
  runs_out_on: '2027-02-10',
  days_remaining: 30,
  remind_at: '2027-02-07T10:00:00+02:00',
  is_refill_due: false,
};

test.each([
  ['has no product', null, createVendor()],
  ['is out of stock', createProduct({ in_stock: false }), createVendor()],
  ['is out of delivery range', createProduct(), createVendor({ delivery: null })],
])('Reorder opens a request when the medicine %s', async (_, product, vendor) => {
  await renderApp('/medicines', {
    routes: { 'GET /me/medicines': [{ ...MEDICINE, product }], 'GET /vendors/vendor-1': vendor },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Reorder' }));

  expect(await screen.findByLabelText('Medicines you need')).toHaveDisplayValue('Concor');
});

test('an approximate search match is not suggested as the medicine', async () => {
  const createResults = (is_approximate: boolean) => ({
    products: [createProduct({ name_en: 'Concor 5 mg' })],
    product_vendors: [createVendor({ category: 'pharmacy' })],
    vendors: [],
    is_approximate,
  });
  let results = createResults(false);
  await renderApp('/medicines?name=Concor', { routes: { 'GET /me/medicines': [], 'GET /search': () => results } });
  await screen.findByText('Concor 5 mg');
  results = createResults(true);

  await fireEvent.changeText(screen.getByLabelText('Medicine'), 'Concord');

  await waitFor(() => expect(screen.queryByText('Concor 5 mg')).toBeNull());
});

test('medicines that are due together share one reminder, which names none of them', async () => {
  await renderApp('/medicines', { routes: { 'GET /me/medicines': [MEDICINE, { ...MEDICINE, id: 'medicine-2' }] } });

  await waitFor(() => expect(globalThis.sabatNotifications.reminders.medicines).toHaveLength(1));

  const [reminder] = globalThis.sabatNotifications.reminders.medicines!;
  expect(reminder?.date).toEqual(new Date('2027-02-07T08:00:00Z'));
  expect(JSON.stringify(reminder)).not.toContain('Concor');
});
