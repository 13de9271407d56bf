import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';

import { reportServerReachable } from '@/lib/api/connectivity';
import { getProfile } from '@/lib/api/generated';
import { createErrorResponse, Failure } from '@/tests/support/mockApi';
import { startTestApp } from '@/tests/support/startTestApp';

afterEach(() => jest.useRealTimers());

test('a 502 from a reverse proxy counts as offline', async () => {
  await startTestApp({ routes: { 'GET /me': new Failure('ERR_BAD_RESPONSE', 502) } });

  await getProfile({ throwOnError: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('a 503 from the API does not count as offline', async () => {
  await startTestApp({ routes: { 'GET /me': createErrorResponse(503, 'service_unavailable') } });

  await getProfile({ throwOnError: false });

  expect(onlineManager.isOnline()).toBe(true);
});

test('losing the network counts as offline without a request', async () => {
  await startTestApp();
  const [reportNetworkState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  reportNetworkState({ isConnected: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('the app is online again within 5 seconds of the server answering', async () => {
  await startTestApp({ routes: { 'GET /health': {} } });
  jest.useFakeTimers();
  reportServerReachable(false);

  await jest.advanceTimersByTimeAsync(5000);

  expect(onlineManager.isOnline()).toBe(true);
});
