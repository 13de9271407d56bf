import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile } from '@/tests/support/factories';
import { renderApp } from '@/tests/support/renderApp';

/** The first profile has a `roles` value that throws during rendering. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = { setUserId: jest.fn(), recordError: jest.fn() };
  const getProfile = jest
    .fn()
    .mockReturnValueOnce({ ...createProfile(), roles: null })
    .mockReturnValue(createProfile());
  await renderApp('/account', { services: { crashReporter }, routes: { 'GET /me': getProfile } });
  await screen.findByText('Something went wrong');
  return crashReporter;
}

test('a rendering error is reported with the user id', async () => {
  const crashReporter = await renderCrashedApp();

  expect(crashReporter.recordError.mock.calls).toEqual([[expect.any(TypeError)]]);
  expect(crashReporter.setUserId.mock.calls).toEqual([['user-1']]);
});

test('the recovery screen returns to Home with fresh data', async () => {
  await renderCrashedApp();

  await fireEvent.press(screen.getByRole('button', { name: 'Back to Sabat' }));

  expect(await screen.findByRole('tab', { name: /Home/, selected: true })).toBeOnTheScreen();
});
