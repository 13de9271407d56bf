import {
  buildClockTime,
  createNextPeriod,
  isOvernight,
  parseClockTime,
  replacePeriods,
} from '@/lib/vendorSettings/openingHours';

test.each([
  ['00:00', { hour: 12, minute: 0, isAfternoon: false }],
  ['09:15', { hour: 9, minute: 15, isAfternoon: false }],
  ['12:30', { hour: 12, minute: 30, isAfternoon: true }],
  ['23:45', { hour: 11, minute: 45, isAfternoon: true }],
])('%s converts to the 12-hour clock and back', (time, parts) => {
  expect([parseClockTime(time), buildClockTime(parts)]).toEqual([parts, time]);
});

test.each([
  ['18:00', '02:00', true],
  ['09:00', '09:00', true],
  ['18:00', '00:00', false],
  ['09:00', '17:00', false],
])('isOvernight from %s to %s is %s', (opens, closes, expected) => {
  expect(isOvernight({ opens, closes })).toBe(expected);
});

test('replacePeriods keeps the other weekdays', () => {
  const monday = { weekday: 0, opens: '09:00', closes: '17:00' };

  const hours = replacePeriods([monday, { ...monday, weekday: 1 }], [1], [{ opens: '18:00', closes: '02:00' }]);

  expect(hours).toEqual([monday, { weekday: 1, opens: '18:00', closes: '02:00' }]);
});

test('the suggested next period wraps past midnight', () => {
  expect(createNextPeriod([{ opens: '09:00', closes: '21:30' }])).toEqual({ opens: '22:30', closes: '01:30' });
});
