import { onlineManager } from '@tanstack/react-query';

import { translateError } from '@/lib/api/errors';
import { getProfile } from '@/lib/api/generated';
import { getTokens } from '@/lib/session/sessionStore';
import { createProfile, TOKENS } from '@/tests/support/factories';
import { createErrorResponse, NETWORK_FAILURE, type RecordedRequest, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { startTestApp } from '@/tests/support/startTestApp';

const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');
const NEW_TOKENS = { ...TOKENS, access_token: 'access-2', refresh_token: 'refresh-2' };

function requireNewToken({ headers }: RecordedRequest) {
  return headers.Authorization === 'Bearer access-2' ? createProfile() : UNAUTHORIZED;
}

test('five requests that get 401 together share one refresh', async () => {
  const { requests } = await startTestApp({ routes: { 'GET /me': requireNewToken, 'POST /auth/refresh': NEW_TOKENS } });

  const responses = await Promise.all(Array.from({ length: 5 }, () => getProfile()));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh signs the user out', async () => {
  const { services } = await startTestApp({ routes: { 'GET /me': UNAUTHORIZED, 'POST /auth/refresh': UNAUTHORIZED } });

  await expect(getProfile()).rejects.toMatchObject({ status: 401 });

  expect([getTokens(), await services.tokenStorage.read()]).toEqual([null, null]);
});

test('a second 401 after a refresh signs the user out', async () => {
  await startTestApp({ routes: { 'GET /me': UNAUTHORIZED, 'POST /auth/refresh': NEW_TOKENS } });

  await expect(getProfile()).rejects.toMatchObject({ status: 401 });

  expect(getTokens()).toBeNull();
});

test('a refresh that times out keeps the user signed in', async () => {
  await startTestApp({ routes: { 'GET /me': UNAUTHORIZED, 'POST /auth/refresh': TIMEOUT_FAILURE } });

  await expect(getProfile()).rejects.toMatchObject({ code: 'ECONNABORTED' });

  expect(getTokens()).toEqual(TOKENS);
});

test('an unreachable server counts as offline', async () => {
  await startTestApp({ routes: { 'GET /me': NETWORK_FAILURE } });

  await getProfile({ throwOnError: false });

  expect(onlineManager.isOnline()).toBe(false);
});

test('a rule error is translated with its details', async () => {
  await startTestApp({
    routes: { 'GET /me': createErrorResponse(409, 'insufficient_balance', { shortfall: '60.00' }) },
  });

  const message = await getProfile().catch(translateError);

  expect(message).toBe('Your wallet is EGP 60.00 short.');
});
