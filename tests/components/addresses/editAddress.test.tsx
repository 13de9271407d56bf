import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { location } from '@/dev/standIns/location';
import type { Coordinates } from '@/lib/services/map';
import { createAddress } from '@/tests/support/factories';
import { createErrorResponse, NETWORK_FAILURE, type RecordedRequest, type Routes } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const ZAMALEK = { name_ar: 'الزمالك', name_en: 'Zamalek', lat: 30.06, lng: 31.22 };
const EDIT_PATH = '/addresses/edit?addressId=address-1';
const GEO_ROUTES: Routes = {
  'GET /addresses/suggested-districts': [ZAMALEK],
  'GET /geo/search': { items: [{ kind: 'street', label: 'Brazil Street', detail: 'Zamalek', lat: 30.06, lng: 31.22 }] },
  'GET /geo/reverse': ({ query }: RecordedRequest) => ({
    label: `Street at ${query.get('lat')}`,
    is_in_egypt: Number(query.get('lat')) < 32,
  }),
};

function openPicker(getCurrentPosition: () => Promise<Coordinates> = location.getCurrentPosition) {
  return renderApp('/addresses/edit', {
    routes: GEO_ROUTES,
    services: { location: { ...location, getCurrentPosition } },
  });
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('a new address starts at the current position', async () => {
  await openPicker(async () => ({ lat: 29.96, lng: 31.25 }));

  expect(await screen.findByText('Street at 29.96')).toBeOnTheScreen();
});

test('a position outside Egypt is explained and leaves the pin in Cairo', async () => {
  await openPicker(async () => ({ lat: 51.5, lng: -0.12 }));

  expect(await screen.findByText(/You seem to be outside Egypt/)).toBeOnTheScreen();
  expect(await screen.findByText('Street at 30.0444')).toBeOnTheScreen();
});

test('an unavailable position is explained', async () => {
  await openPicker(() => Promise.reject(new Error('Location services are disabled')));

  expect(await screen.findByText(/We couldn’t find your location/)).toBeOnTheScreen();
});

test('the position lookup ends without a connection', async () => {
  await renderApp('/addresses/edit', {
    routes: { 'GET /geo/reverse': NETWORK_FAILURE, 'GET /health': NETWORK_FAILURE, 'GET /addresses': NETWORK_FAILURE },
  });

  await screen.findByText(/We can’t connect/);

  expect(await screen.findByRole('button', { name: 'Use my current location' })).toBeOnTheScreen();
});

test('a late position does not move a pin that the user has set', async () => {
  const position = Promise.withResolvers<Coordinates>();
  const { requests } = await openPicker(() => position.promise);
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Zamalek' }));

  await act(async () => position.resolve({ lat: 29.96, lng: 31.25 }));

  await waitFor(() => expect(requests.some(({ query }) => query.get('lat') === '29.96')).toBe(true));
  expect(await screen.findByText('Street at 30.06')).toBeOnTheScreen();
});

test('a search result only moves the pin', async () => {
  await openPicker();
  await fireEvent.changeText(await screen.findByPlaceholderText('Street, area or landmark'), 'brazil');

  await pressButton(/Brazil Street/);

  expect(screen.getByText('Brazil Street, Zamalek')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm location' })).toBeEnabled();
});

test('an invalid recipient phone is explained at its field', async () => {
  const fields = [{ field: 'recipient_phone', rule: 'invalid_phone', limit: null }];
  await renderApp(EDIT_PATH, {
    routes: { 'PUT /addresses/address-1': createErrorResponse(422, 'invalid_input', { fields }) },
  });
  await fireEvent.press(await screen.findByRole('switch'));
  await fireEvent.changeText(screen.getByLabelText('Recipient’s mobile'), '123');

  await pressButton('Save address');

  expect(await screen.findByText(/Enter an Egyptian mobile number/)).toBeOnTheScreen();
});

test('turning the recipient off removes their details', async () => {
  const address = createAddress({ recipient_name: 'Parent', recipient_phone: '+201001234567' });
  const { requests } = await renderApp(EDIT_PATH, {
    routes: { 'GET /addresses': [address], 'PUT /addresses/address-1': address },
  });
  await fireEvent.press(await screen.findByRole('switch'));

  await pressButton('Save address');

  await screen.findByText('Address saved');
  const request = requests.find(({ route }) => route === 'PUT /addresses/address-1');
  expect(request?.body).toMatchObject({ recipient_name: '', recipient_phone: null });
});

test('a link to a deleted address says so', async () => {
  await renderApp(EDIT_PATH, { routes: { 'GET /addresses': [] } });

  expect(await screen.findByText('This address may have been deleted.')).toBeOnTheScreen();
});
