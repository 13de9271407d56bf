// Days are YYYY-MM-DD and months are YYYY-MM, so both compare as strings.
import type { BookedRange, ListingDetail, Locale } from '@/lib/api/generated';

const DAYS_PER_WEEK = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

export type RentalSelection = { startsOn?: string; periodCount: number; isAwaitingEndDay: boolean };

export const EMPTY_SELECTION: RentalSelection = { periodCount: 1, isAwaitingEndDay: false };

/** A Saturday, the first day of the Egyptian week, and the six days after it. */
export const REFERENCE_WEEK = Array.from({ length: DAYS_PER_WEEK }, (_, index) => `2000-01-0${index + 1}`);

export function getMonth(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return getMonth(date.toISOString());
}

/** Returns the month's weeks from Saturday to Friday. Days of other months are null. */
export function buildMonthWeeks(month: string): (string | null)[][] {
  const firstDate = new Date(`${month}-01`);
  const leadingCount = (firstDate.getUTCDay() + 1) % DAYS_PER_WEEK;
  const dayCount = new Date(Date.UTC(firstDate.getUTCFullYear(), firstDate.getUTCMonth() + 1, 0)).getUTCDate();
  return Array.from({ length: Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) }, (_, week) =>
    Array.from({ length: DAYS_PER_WEEK }, (__, weekday) => {
      const number = week * DAYS_PER_WEEK + weekday - leadingCount + 1;
      return number >= 1 && number <= dayCount ? `${month}-${String(number).padStart(2, '0')}` : null;
    }),
  );
}

export function formatMonth(month: string, language: Locale): string {
  const name = new Date(`${month}-01`).toLocaleDateString(language, { month: 'long', timeZone: 'UTC' });
  return `${name} ${month.slice(0, 4)}`;
}

export function formatWeekdayInitial(day: string, language: Locale): string {
  return new Date(day).toLocaleDateString(language, { weekday: 'narrow', timeZone: 'UTC' });
}

export function isBooked(day: string, ranges: BookedRange[]): boolean {
  return ranges.some(({ starts_on, ends_on }) => starts_on <= day && day < ends_on);
}

/** Applies a tap on `day`. For a daily rental, a later day after the first tap is the return day. */
export function selectDay(
  { startsOn, periodCount, isAwaitingEndDay }: RentalSelection,
  day: string,
  { period, max_period_count }: Pick<ListingDetail, 'period' | 'max_period_count'>,
): RentalSelection {
  if (period !== 'day') return { startsOn: day, periodCount, isAwaitingEndDay: false };
  if (!isAwaitingEndDay || !startsOn || day <= startsOn)
    return { startsOn: day, periodCount: 1, isAwaitingEndDay: true };
  const dayCount = (Date.parse(day) - Date.parse(startsOn)) / DAY_MS;
  return { startsOn, periodCount: Math.min(dayCount, max_period_count), isAwaitingEndDay: false };
}
