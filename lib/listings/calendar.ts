// Days are YYYY-MM-DD and months are YYYY-MM, so both compare as strings.
import type { BookedRange, Locale } from '@/lib/api/generated';

const DAYS_PER_WEEK = 7;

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
