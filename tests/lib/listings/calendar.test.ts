import { addMonths, buildMonthWeeks, isBooked } from '@/lib/listings/calendar';

test('a week starts on Saturday', () => {
  expect(buildMonthWeeks('2027-01')[0]).toEqual([null, null, null, null, null, null, '2027-01-01']);
});

test('a leap February has 29 days', () => {
  expect(buildMonthWeeks('2028-02').flat().filter(Boolean)).toHaveLength(29);
});

test('the month after December is in the next year', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
});

test.each([
  ['2027-01-19', false],
  ['2027-01-20', true],
  ['2027-01-23', false],
])('with a rental from the 20th to the 23rd, %s is booked: %s', (day, expected) => {
  expect(isBooked(day, [{ starts_on: '2027-01-20', ends_on: '2027-01-23' }])).toBe(expected);
});
