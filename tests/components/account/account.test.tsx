import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Profile } from '@/lib/api/generated';
import { getTokens } from '@/lib/session/sessionStore';
import { en } from '@/locales/en';
import { createMembership, createProfile, TOKENS } from '@/tests/support/factories';
import { createErrorResponse, NETWORK_FAILURE, type Routes } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const CAPTAIN: Partial<Profile> = { roles: ['customer', 'captain'] };

async function renderAccount(profile: Partial<Profile> = {}, routes: Routes = {}) {
  const app = await renderApp('/account', { routes: { 'GET /me': createProfile(profile), ...routes } });
  await screen.findByText('Test User');
  return app;
}

async function confirmSignOut() {
  await fireEvent.press(screen.getByRole('button', { name: /Sign out/ }));
  const sheet = await screen.findByLabelText('Sign out?');
  await fireEvent.press(within(sheet).getByRole('button', { name: /Sign out/ }));
}

async function signOut() {
  await confirmSignOut();
  await screen.findByLabelText('Mobile number');
}

test('a customer with no other role sees no mode switch', async () => {
  await renderAccount();

  expect(screen.queryByText('Use Sabat as')).not.toBeOnTheScreen();
});

test('a pending vendor shows its status and is not a mode', async () => {
  await renderAccount({ vendors: [createMembership({ status: 'pending' })] });

  expect(screen.getByRole('button', { name: /Tahrir Market/ })).toHaveTextContent(/In review/);
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('a suspended captain sees the reason', async () => {
  await renderAccount({ captain: { status: 'suspended', status_reason: 'Expired licence' } });

  expect(screen.getByRole('button', { name: /Captain account/ })).toHaveTextContent(/Expired licence.*Suspended/);
});

test('a chosen language is saved to the account', async () => {
  const { requests } = await renderAccount({}, { 'PATCH /me': createProfile({ locale: 'ar' }) });

  await fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  await fireEvent.press(await screen.findByRole('radio', { name: /العربية/ }));

  await waitFor(() => expect(requests.find(({ route }) => route === 'PATCH /me')?.body).toEqual({ locale: 'ar' }));
});

test('the support row dials the support number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp('/account', { services: { supportPhone: '+201112345678' } });

  await fireEvent.press(await screen.findByRole('button', { name: /Call support/ }));

  expect(openUrl).toHaveBeenCalledWith('tel:+201112345678');
});

test('a rejected name is explained at its field', async () => {
  const fields = [{ field: 'name', rule: 'string_too_long', limit: 120 }];
  await renderAccount({}, { 'PATCH /me': createErrorResponse(422, 'invalid_input', { fields }) });

  await fireEvent.press(screen.getByRole('button', { name: 'Edit name' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Keep it within 120 characters.')).toBeOnTheScreen();
});

test('signing out leaves only the language in storage', async () => {
  await renderAccount();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContain('account:queries:account'));

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

test('signing out cancels the scheduled reminders', async () => {
  const { services } = await renderAccount();
  const reminder = { id: '1', title: 'Refill', body: '', target: 'chronic_medicines', date: new Date() } as const;
  await services.localNotifications.replaceReminders('test', [reminder]);

  await signOut();

  expect(globalThis.sabatNotifications.reminders).toEqual({});
});

test('a captain goes offline before signing out', async () => {
  const { requests } = await renderAccount(CAPTAIN, { 'POST /captain/offline': {} });

  await signOut();

  const request = requests.find(({ route }) => route === 'POST /captain/offline');
  expect(request?.headers.Authorization).toBe('Bearer access-1');
});

test('a captain cannot sign out during a job', async () => {
  await renderAccount(CAPTAIN, { 'POST /captain/offline': createErrorResponse(409, 'captain_has_active_job') });

  await confirmSignOut();

  await screen.findByText(en.errors.captain_has_active_job);
  expect(getTokens()).toEqual(TOKENS);
});

test('a captain can sign out without a connection', async () => {
  await renderAccount(CAPTAIN, { 'POST /captain/offline': NETWORK_FAILURE });

  await signOut();

  expect(getTokens()).toBeNull();
});
