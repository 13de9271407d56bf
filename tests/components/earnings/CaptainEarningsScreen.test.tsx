import { screen } from '@testing-library/react-native';

import { createProfile } from '@/tests/support/factories';
import { createErrorResponse } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

test('a summary that fails to load can be retried', async () => {
  await renderApp('/captain/earnings', {
    mode: { role: 'captain' },
    routes: {
      'GET /me': createProfile({ roles: ['customer', 'captain'] }),
      'GET /captain/earnings': createErrorResponse(429, 'rate_limited'),
      'GET /captain/earnings/jobs': { items: [], next_cursor: null },
    },
  });

  expect(await screen.findByRole('button', { name: /Try again/ })).toBeOnTheScreen();
});
