import { fireEvent, screen } from '@testing-library/react-native';

import { createProfile, TOKENS } from '@/tests/support/factories';
import { createErrorResponse, type Routes } from '@/tests/support/mockApi';
import { renderApp } from '@/tests/support/renderApp';

const CODE_SENT = { phone: '+201001234567', resend_after_seconds: 60 };

async function submitPhone(routes: Routes) {
  const app = await renderApp('/sign-in', {
    isSignedIn: false,
    routes: { 'POST /auth/otp/request': CODE_SENT, ...routes },
  });
  await fireEvent.changeText(await screen.findByLabelText('Mobile number'), '01001234567');
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

async function enterCode(text: string) {
  const [firstCell] = await screen.findAllByLabelText('Verification code');
  await fireEvent.changeText(firstCell!, text);
}

test('an invalid phone is explained at its field', async () => {
  const fields = [{ field: 'phone', rule: 'invalid_phone', limit: null }];

  await submitPhone({ 'POST /auth/otp/request': createErrorResponse(422, 'invalid_input', { fields }) });

  expect(await screen.findByText(/Enter an Egyptian mobile number/)).toBeOnTheScreen();
});

test('switching the language removes the error in the previous language', async () => {
  await renderApp('/sign-in', { isSignedIn: false });
  await fireEvent.press(await screen.findByRole('button', { name: 'Send code' }));
  await screen.findByText('This is required.');

  await fireEvent.press(screen.getByRole('button', { name: /العربية/ }));

  await screen.findByLabelText('رقم الموبايل');
  expect(screen.queryByText('This is required.')).not.toBeOnTheScreen();
});

test('the same phone, submitted again within the resend delay, reuses its code', async () => {
  const { requests } = await submitPhone({});
  await fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Send code' }));

  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === 'POST /auth/otp/request')).toHaveLength(1);
});

test('a code pasted in Arabic digits is sent in ASCII digits', async () => {
  const { requests } = await submitPhone({ 'POST /auth/otp/verify': TOKENS, 'GET /me': createProfile({ name: '' }) });

  await enterCode('١٢٣٤٥٦');

  await screen.findByText('What’s your name?');
  expect(requests.find(({ route }) => route === 'POST /auth/otp/verify')?.body).toEqual({
    phone: '+201001234567',
    code: '123456',
  });
});

test('a wrong code shows the remaining attempts', async () => {
  await submitPhone({ 'POST /auth/otp/verify': createErrorResponse(422, 'wrong_code', { count: 4 }) });

  await enterCode('000000');

  expect(await screen.findByText('That code isn’t right. Tries left: 4.')).toBeOnTheScreen();
});
