import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { CaptainState } from '@/lib/api/generated';
import { endSession } from '@/lib/session/session';
import { createActiveJob, createCaptainState, createJobOffer } from '@/tests/support/captainFactories';
import { createProfile } from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

async function renderCaptainHome(state: Partial<CaptainState>, start = jest.fn()) {
  const captainLocation = { start, stop: jest.fn() };
  const { requests } = await renderApp('/captain', {
    mode: { role: 'captain' },
    services: { captainLocation },
    routes: {
      'GET /me': createProfile({ roles: ['customer', 'captain'] }),
      'GET /captain/state': createCaptainState(state),
    },
  });
  return { requests, captainLocation };
}

test('a denied location permission is explained, and the captain stays offline', async () => {
  globalThis.sabatDeniedPermissions = ['location'];
  const { requests } = await renderCaptainHome({ is_online: false });

  await fireEvent.press(await screen.findByRole('button', { name: /Go online/ }));

  expect(await screen.findByText(/needs your location/)).toBeOnTheScreen();
  expect(requests.map(({ route }) => route)).not.toContain('POST /captain/online');
});

test('an online captain is told when location updates cannot start', async () => {
  await renderCaptainHome({}, jest.fn().mockRejectedValue(new Error('disabled')));

  expect(await screen.findByText(/Your location isn’t reaching us/)).toBeOnTheScreen();
});

test('signing out stops location updates', async () => {
  const { captainLocation } = await renderCaptainHome({});
  await waitFor(() => expect(captainLocation.start).toHaveBeenCalled());

  await act(endSession);

  expect(captainLocation.stop).toHaveBeenCalled();
});

test('a captain over the cash limit is told how to get cash jobs again', async () => {
  await renderCaptainHome({ is_over_cash_limit: true });

  expect(await screen.findByText(/more than EGP 3,000 in cash. Deposit it/)).toBeOnTheScreen();
});

test('an expired offer cannot be accepted', async () => {
  const times = { created_at: '2020-01-01T10:00:00Z', expires_at: '2020-01-01T10:00:30Z' };

  await renderCaptainHome({ offer: createJobOffer(times) });

  expect(await screen.findByRole('button', { name: 'Time’s up' })).toBeDisabled();
});

test('the change for the stated banknote is calculated', async () => {
  await renderCaptainHome({ job: createActiveJob({ banknote: 50 }) });

  expect(await screen.findByText(/Paying with EGP 50: bring EGP 24.50 in change/)).toBeOnTheScreen();
});

test('directions lead to the drop-off after pickup', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const job = createActiveJob({ status: 'picked_up' });
  await renderCaptainHome({ job: { ...job, dropoff: { ...job.dropoff, lat: 30.1, lng: 31.3 } } });

  await fireEvent.press(await screen.findByRole('button', { name: /Directions/ }));

  expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('30.1,31.3'));
});

test('a receipt can be corrected while it waits for approval', async () => {
  const request = { request_text: 'Batteries', store_text: '', budget_egp: '100.00', spending_limit: '120.00' };
  const receipt = {
    receipt_image_id: 'image-1',
    actual_cost_egp: '1300.00',
    receipt_status: 'awaiting_approval',
  } as const;
  const errand = { ...request, ...receipt };
  await renderCaptainHome({ job: createActiveJob({ type: 'errand', status: 'picked_up', parcel: null, errand }) });

  await fireEvent.press(await screen.findByRole('button', { name: 'Correct the receipt' }));

  expect(await screen.findByLabelText('Amount paid')).toBeOnTheScreen();
});
