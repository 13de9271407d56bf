import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useLiveUpdates } from '@/lib/api/useLiveUpdates';
import { getTokens } from '@/lib/session/sessionStore';
import { TOKENS } from '@/tests/support/factories';
import { FakeWebSocket } from '@/tests/support/FakeWebSocket';
import { startTestApp } from '@/tests/support/startTestApp';

async function openSocket() {
  FakeWebSocket.instances = [];
  await startTestApp({ routes: { 'POST /auth/refresh': { ...TOKENS, access_token: 'access-2' } } });
  await renderHook(useLiveUpdates);
  return FakeWebSocket.instances[0]!;
}

afterEach(() => jest.useRealTimers());

test('a dropped socket reconnects after 5 seconds', async () => {
  const socket = await openSocket();
  jest.useFakeTimers();

  socket.onclose?.({ code: 1006 });
  jest.advanceTimersByTime(5000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('a rejected token is refreshed and the socket reopens', async () => {
  const socket = await openSocket();

  await act(() => socket.onclose?.({ code: 1008 }));

  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2));
  expect(getTokens()?.access_token).toBe('access-2');
});
