import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { BookingAvailability, MedicalCenterDetail, MedicalServiceOut } from '@/lib/api/generated';
import { createErrorResponse, type Routes, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const AVAILABILITY_ROUTE = 'GET /medical/centers/center-1/availability';
const NINE_AM = '2027-01-12T07:00:00Z';
const TEN_AM = '2027-01-12T08:00:00Z';

const SERVICE: MedicalServiceOut = {
  id: 'service-1',
  kind: 'lab',
  specialty: null,
  name_ar: 'صورة دم',
  name_en: 'Blood count',
  price_egp: '250.00',
  has_home_visit: true,
};

function createCenter(service: MedicalServiceOut): MedicalCenterDetail {
  return {
    id: 'center-1',
    name_ar: 'معمل',
    name_en: 'Lab',
    phone: '+201099999999',
    address_text: 'Brazil Street',
    district_ar: 'الزمالك',
    district_en: 'Zamalek',
    lat: 30.06,
    lng: 31.22,
    illustration: null,
    logo_image_id: null,
    is_paused: false,
    services: [service],
  };
}

function createAvailability(times: string[], is_out_of_range = false): BookingAvailability {
  return { days: [{ day: '2027-01-12', times }], is_out_of_range };
}

async function selectFirstSlot(routes: Routes = {}, service = SERVICE) {
  const app = await renderApp('/medical/center-1/book?serviceId=service-1', {
    routes: {
      'GET /medical/centers/center-1': createCenter(service),
      [AVAILABILITY_ROUTE]: createAvailability([NINE_AM, TEN_AM]),
      ...routes,
    },
  });
  await fireEvent.press(await screen.findByRole('checkbox', { name: /9:00/ }));
  return app;
}

/** Returns routes on which 9:00 is full after the first booking request, which gets `result`. */
function createSlotTakingRoutes(result: object): Routes {
  let times = [NINE_AM, TEN_AM];
  return {
    [AVAILABILITY_ROUTE]: () => createAvailability(times),
    'POST /bookings': () => {
      times = [TEN_AM];
      return result;
    },
  };
}

async function submitBooking() {
  await fireEvent.press(await screen.findByRole('button', { name: /Request booking/, disabled: false }));
}

test('a slot that another patient took is deselected, and the notes stay', async () => {
  await selectFirstSlot(createSlotTakingRoutes(createErrorResponse(409, 'slot_unavailable')));
  await fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'Fasting');

  await submitBooking();

  expect(await screen.findByRole('button', { name: /Choose a time/ })).toBeDisabled();
  expect(screen.getByDisplayValue('Fasting')).toBeOnTheScreen();
});

test('a request that timed out is repeated with its key, although its slot is now full', async () => {
  const { requests } = await selectFirstSlot(createSlotTakingRoutes(TIMEOUT_FAILURE));
  const listKeys = () =>
    requests.filter(({ route }) => route === 'POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
  await submitBooking();
  await waitFor(() => expect(screen.queryByRole('checkbox', { name: /9:00/ })).toBeNull());

  await submitBooking();

  await waitFor(() => expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]));
});

test('a home visit outside the range cannot be requested', async () => {
  await selectFirstSlot({ [AVAILABILITY_ROUTE]: createAvailability([NINE_AM], true) });

  await fireEvent.press(screen.getByRole('checkbox', { name: /At home/ }));

  expect(await screen.findByRole('button', { name: /Choose a closer address/ })).toBeDisabled();
});

test('a consultation asks for symptoms at their field', async () => {
  await selectFirstSlot({}, { ...SERVICE, kind: 'consultation', specialty: 'dermatology', has_home_visit: false });

  await submitBooking();

  expect(await screen.findByRole('alert', { name: 'This is required.' })).toBeOnTheScreen();
});

test('times after the first 12 appear on request', async () => {
  const times = Array.from({ length: 13 }, (_, index) =>
    new Date(Date.parse(NINE_AM) + index * 1_800_000).toISOString(),
  );
  await selectFirstSlot({ [AVAILABILITY_ROUTE]: createAvailability(times) });
  expect(screen.queryByRole('checkbox', { name: /3:00/ })).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: /Show later times/ }));

  expect(screen.getByRole('checkbox', { name: /3:00/ })).toBeOnTheScreen();
});
