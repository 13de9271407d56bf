import { fireEvent, screen } from '@testing-library/react-native';

import type { PrescriptionRequestOut } from '@/lib/api/generated';
import { renderApp } from '@/tests/support/renderApp';

const DECLINED_REQUEST: PrescriptionRequestOut = {
  id: 'request-1',
  status: 'open',
  image_ids: [],
  medicine_names: 'Concor',
  barcode: null,
  note: '',
  order_id: null,
  created_at: '2027-01-11T08:00:00Z',
  expires_at: '2027-01-11T10:00:00Z',
  invited_count: 2,
  declined_count: 2,
  offers: [],
};

test('a request that every pharmacy declined can be sent again', async () => {
  await renderApp('/prescriptions/request-1', { routes: { 'GET /prescription-requests/request-1': DECLINED_REQUEST } });

  await fireEvent.press(await screen.findByRole('button', { name: /Send again/ }));

  expect(await screen.findByLabelText('Medicines you need')).toHaveDisplayValue('Concor');
});
