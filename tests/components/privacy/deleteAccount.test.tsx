import { fireEvent, screen } from '@testing-library/react-native';

import type { DeletionCheck } from '@/lib/api/generated';
import { getTokens } from '@/lib/session/sessionStore';
import { createErrorResponse, NETWORK_FAILURE, type Routes } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

async function renderDeletion(values: Partial<DeletionCheck> = {}, routes: Routes = {}) {
  const check: DeletionCheck = { blockers: [], wallet_balance: '0.00', points: 0, vendors: [], ...values };
  await renderApp('/settings/delete-account', {
    routes: { 'GET /me/deletion-check': () => ({ ...check }), ...routes },
  });
  await screen.findByText('Your details');
  return check;
}

function getDeleteButton() {
  return screen.getByRole('button', { name: /Delete my account/ });
}

async function confirmDeletion() {
  await fireEvent.press(getDeleteButton());
  await fireEvent.press(await screen.findByRole('button', { name: 'Delete for good' }));
}

test('a blocker is explained and disables deletion', async () => {
  await renderDeletion({ blockers: ['captain_balance'] });

  expect(screen.getByText('Your captain balance isn’t settled')).toBeOnTheScreen();
  expect(getDeleteButton()).toBeDisabled();
});

test('the confirmation repeats the wallet balance', async () => {
  await renderDeletion({ wallet_balance: '75.50' });

  await fireEvent.press(getDeleteButton());

  expect(await screen.findByText(/You’ll lose the EGP\s75\.50 in your wallet/)).toBeOnTheScreen();
});

test('deletion removes the tokens and opens sign-in', async () => {
  await renderDeletion({}, { 'DELETE /me': {} });

  await confirmDeletion();

  await screen.findByLabelText('Mobile number');
  expect(getTokens()).toBeNull();
});

test('a refused deletion shows the new blocker', async () => {
  const check = await renderDeletion({}, { 'DELETE /me': createErrorResponse(409, 'deletion_blocked') });
  check.blockers = ['active_order'];

  await confirmDeletion();

  expect(await screen.findByText('You have an order in progress')).toBeOnTheScreen();
});

test('a lost connection keeps the session and says why deletion is disabled', async () => {
  await renderDeletion({}, { 'DELETE /me': NETWORK_FAILURE, 'GET /health': NETWORK_FAILURE });

  await confirmDeletion();

  expect(await screen.findByText('You need a connection to delete your account.')).toBeOnTheScreen();
  expect(getTokens()).not.toBeNull();
});
