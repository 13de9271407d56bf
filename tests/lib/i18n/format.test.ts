import { formatCountdown, formatPhone, getCairoDate, getFormatter, normalizeDigits } from '@/lib/i18n/format';

test.each([
  ['ar', '229.00', '229 ج.م'],
  ['en', '229.00', 'EGP 229'],
  ['en', 16.6 * 15, 'EGP 249'],
  ['en', '1222.50', 'EGP 1,222.50'],
] as const)('money in %s shows piastres only when there are some: %s', (language, amount, expected) => {
  expect(getFormatter(language).formatMoney(amount)).toBe(expected);
});

test.each([
  ['en', -15, '−EGP 15'],
  ['en', 15, '+EGP 15'],
  ['ar', -15, '\u2066−15\u2069 ج.م'],
] as const)('signed money in %s starts with the sign: %i', (language, amount, expected) => {
  expect(getFormatter(language).formatMoney(amount, true)).toBe(expected);
});

test('times are Cairo time in ASCII digits', () => {
  expect(getFormatter('ar').formatTime('2027-07-15T16:02:00Z')).toBe('7:02 م');
});

test('the Cairo date changes at midnight in Cairo', () => {
  expect(getCairoDate('2027-02-03T21:59:00Z')).toBe('2027-02-03');
  expect(getCairoDate('2027-02-03T22:00:00Z')).toBe('2027-02-04');
});

test('a phone number is isolated left-to-right', () => {
  expect(formatPhone('+201001234567')).toBe('\u20660100 123 4567\u2069');
});

test('Arabic-Indic and Persian digits become ASCII', () => {
  expect(normalizeDigits('٠١٩۰۱۹')).toBe('019019');
});

test.each([
  [5, '0:05'],
  [754, '12:34'],
  [6120, '1:42:00'],
])('a countdown of %i seconds reads %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
