export const auth = {
  signInTitle: 'Anything, to your door',
  signInMessage: 'Enter your mobile number and we’ll text you a code.',
  phone: 'Mobile number',
  sendCode: 'Send code',
  verifyTitle: 'Enter the code',
  verifyMessage: 'We sent a 6-digit code to {{phone}}',
  code: 'Verification code',
  confirm: 'Confirm',
  resend: 'Send a new code',
  resendIn: 'New code in {{time}}',
  codeResent: 'We sent you a new code.',
  nameTitle: 'What’s your name?',
  nameMessage: 'So that your captain knows who to ask for.',
  name: 'Name',
  start: 'Let’s go',
  useAnotherNumber: 'Use another number',
};

export const authErrors = {
  wrong_code: 'That code isn’t right. Tries left: {{count}}.',
  code_expired: 'That code no longer works. Ask for a new one.',
  sms_unavailable: 'We couldn’t send the code. Please try again.',
};
