import { addMonths, buildMonthWeeks, EMPTY_SELECTION, isBooked, selectDay } from '@/lib/listings/calendar';

function selectDays(days: string[], period: 'day' | 'month' = 'day') {
  return days.reduce((selection, day) => selectDay(selection, day, { period, max_period_count: 90 }), EMPTY_SELECTION);
}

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

test('the second tap of a daily rental selects its return day', () => {
  expect(selectDays(['2027-01-30', '2027-02-02'])).toMatchObject({ startsOn: '2027-01-30', periodCount: 3 });
});

test('a second tap on an earlier day moves the first day', () => {
  expect(selectDays(['2027-01-20', '2027-01-18'])).toMatchObject({ startsOn: '2027-01-18', periodCount: 1 });
});

test('a third tap starts a new range', () => {
  const selection = selectDays(['2027-01-20', '2027-01-23', '2027-01-25']);

  expect(selection).toMatchObject({ startsOn: '2027-01-25', periodCount: 1 });
});

test('a range is limited to max_period_count', () => {
  expect(selectDays(['2027-01-20', '2027-06-20']).periodCount).toBe(90);
});

test('every tap of a monthly rental moves its first day', () => {
  expect(selectDays(['2027-01-20', '2027-01-23'], 'month')).toMatchObject({ startsOn: '2027-01-23', periodCount: 1 });
});
