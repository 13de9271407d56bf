import { fireEvent, screen } from '@testing-library/react-native';

import type { ApprovalStatus, VendorApplication } from '@/lib/api/generated';
import { createProfile } from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

const REJECTED: VendorApplication = {
  id: 'vendor-1',
  category: 'grocery',
  tags: ['bakery'],
  name_ar: 'مخبز الحي',
  name_en: '',
  phone: '+201001234567',
  address_text: '12 Brazil Street',
  district_ar: 'الزمالك',
  district_en: 'Zamalek',
  lat: 30.06,
  lng: 31.22,
  radius_km: 2.5,
  preparation_minutes: 15,
  open_hours: [{ weekday: 3, opens: '18:00', closes: '02:00' }],
  is_paused: false,
  logo_image_id: null,
  cover_image_id: null,
  licence_image_id: 'licence-1',
  status: 'rejected',
  status_reason: 'The name differs from the licence',
};

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name: new RegExp(name), disabled: false }));
}

test.each<[ApprovalStatus, string, string]>([
  ['pending', 'Under review', 'OK'],
  ['approved', 'You’re approved!', 'Start working'],
  ['rejected', 'Not approved yet', 'Edit and send again'],
  ['suspended', 'Suspended', 'OK'],
])('a captain who is %s sees "%s" and the action "%s"', async (status, title, action) => {
  const profile = createProfile({ captain: { status, status_reason: '' } });

  await renderApp('/apply/captain', { routes: { 'GET /me': profile } });

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: new RegExp(action) })).toBeOnTheScreen();
});

test('a captain application is not sent without an ID photo', async () => {
  const { requests } = await renderApp('/apply/captain');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Bicycle' }));

  await pressButton('Send application');

  expect(await screen.findByText('Add a photo of your national ID.')).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('PUT /captain-application');
});

test('a rejected vendor application is edited and sent again with its other values', async () => {
  const membership = { ...REJECTED, owner_id: 'user-1' };
  const resubmit = jest.fn(() => Object.assign(membership, { status: 'pending', status_reason: '' }));
  await renderApp('/apply/vendor?vendorId=vendor-1', {
    routes: {
      'GET /me': () => createProfile({ vendors: [{ ...membership }] }),
      'GET /vendor-applications/vendor-1': REJECTED,
      'GET /vendor-applications/tags': { grocery: ['bakery'] },
      'POST /vendor-applications/validate': {},
      'PUT /vendor-applications/vendor-1': resubmit,
    },
  });
  await screen.findByText('The name differs from the licence');

  await pressButton('Edit and send again');
  await pressButton('Continue');
  await fireEvent.changeText(await screen.findByLabelText('Name in Arabic'), 'مخبز الزمالك');
  for (const nextHeading of ['Where are you?', 'When are you open?', 'Licence and photos']) {
    await pressButton('Continue');
    await screen.findByRole('heading', { name: nextHeading });
  }
  await pressButton('Send application');

  expect(await screen.findByRole('heading', { name: 'Under review' })).toBeOnTheScreen();
  const body = { name_ar: 'مخبز الزمالك', tags: ['bakery'], lat: 30.06, licence_image_id: 'licence-1' };
  expect(resubmit.mock.calls).toMatchObject([[{ body }]]);
});
