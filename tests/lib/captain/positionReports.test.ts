import { reportPosition } from '@/lib/captain/positionReports';
import { CAPTAIN_POSITION, createJobOffer } from '@/tests/support/captainFactories';
import { createErrorResponse, NETWORK_FAILURE, type Routes } from '@/tests/support/mockApi';
import { startTestApp } from '@/tests/support/startTestApp';

async function startShift(response: Routes[string], isSignedIn = true) {
  const captainLocation = { start: jest.fn(), stop: jest.fn() };
  const routes = { 'POST /captain/location': response };
  const app = await startTestApp({ routes, isSignedIn, services: { captainLocation } });
  return { ...app, stop: captainLocation.stop, sendPosition: () => reportPosition(app.services, CAPTAIN_POSITION) };
}

test('an offer rings once, with no screen mounted', async () => {
  const { services, sendPosition } = await startShift({ is_online: true, offer: createJobOffer() });
  const showNotification = jest.spyOn(services.localNotifications, 'showNotification');

  await sendPosition();
  await sendPosition();

  expect(showNotification.mock.calls).toEqual([
    [expect.objectContaining({ title: 'New job: EGP 22.50', isUrgent: true, target: 'captain_job' })],
  ]);
});

test('a closed offer leaves the notification tray', async () => {
  const offers = [createJobOffer({ id: 'offer-2' }), null];
  const { sendPosition } = await startShift(() => ({ is_online: true, offer: offers.shift() }));

  await sendPosition();
  await sendPosition();

  expect(globalThis.sabatNotifications.shown).toEqual([]);
});

test.each([
  ['offline', { is_online: false, offer: null }],
  ['suspended', createErrorResponse(403, 'captain_not_approved')],
])('updates stop when the captain is %s', async (_, response) => {
  const { sendPosition, stop } = await startShift(response);

  await sendPosition();

  expect(stop).toHaveBeenCalled();
});

test('after sign-out no position is sent and updates stop', async () => {
  const { sendPosition, stop, requests } = await startShift({}, false);

  await sendPosition();

  expect(requests).toEqual([]);
  expect(stop).toHaveBeenCalled();
});

test('updates continue after a network failure', async () => {
  const { sendPosition, stop } = await startShift(NETWORK_FAILURE);

  await sendPosition();

  expect(stop).not.toHaveBeenCalled();
});
