import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

afterEach(() => {
  globalThis.sabatDeniedPermissions = undefined;
});

test('a denied camera offers the settings and the gallery', async () => {
  globalThis.sabatDeniedPermissions = ['camera'];

  await renderApp('/pharmacy/request?kind=photo');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /Take photo/ })).toBeDisabled();
});

test('with no pharmacy nearby, the form says so and keeps the text', async () => {
  await renderApp('/pharmacy/request?kind=text&text=Concor', {
    routes: { 'POST /prescription-requests': createErrorResponse(409, 'no_pharmacy_available') },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Send to pharmacies' }));

  expect(await screen.findByText(/No pharmacy near this address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Medicines you need')).toHaveDisplayValue('Concor');
});

test('Back in the camera returns to a form that has a page', async () => {
  await renderApp('/pharmacy/request?kind=photo&imageIds=image-1');
  await fireEvent.press(await screen.findByRole('button', { name: /Add page/ }));
  await screen.findByRole('heading', { name: 'Page 2' });

  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Send your prescription' })).toBeOnTheScreen();
});
