import type { OpeningInterval } from '@/lib/api/generated';

export type Period = Omit<OpeningInterval, 'weekday'>;

export type ClockParts = { hour: number; minute: number; isAfternoon: boolean };

/** The Egyptian week starts on Saturday. Weekday 0 is Monday. */
export const WEEKDAYS = [5, 6, 0, 1, 2, 3, 4];

export const MAX_PERIODS_PER_DAY = 4;
export const ALL_DAY: Period = { opens: '00:00', closes: '00:00' };
export const DEFAULT_PERIOD: Period = { opens: '09:00', closes: '23:00' };

export function getDayPeriods(hours: OpeningInterval[], weekday: number): Period[] {
  return hours.filter((interval) => interval.weekday === weekday).map(({ opens, closes }) => ({ opens, closes }));
}

/** Returns `hours` with the periods of each of `weekdays` replaced. */
export function replacePeriods(hours: OpeningInterval[], weekdays: number[], periods: Period[]): OpeningInterval[] {
  return [
    ...hours.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => periods.map((period) => ({ weekday, ...period }))),
  ];
}

export function isAllDay(periods: Period[]): boolean {
  return periods.length === 1 && periods.every(({ opens, closes }) => opens === '00:00' && closes === '00:00');
}

export function isOvernight({ opens, closes }: Period): boolean {
  return closes <= opens && closes !== '00:00';
}

/** Splits HH:MM into the parts of a 12-hour clock. */
export function parseClockTime(time: string): ClockParts {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { hour: hour % 12 || 12, minute, isAfternoon: hour >= 12 };
}

export function buildClockTime({ hour, minute, isAfternoon }: ClockParts): string {
  return [(hour % 12) + (isAfternoon ? 12 : 0), minute].map((part) => String(part).padStart(2, '0')).join(':');
}

function addHours(time: string, hourCount: number): string {
  return String((Number(time.slice(0, 2)) + hourCount) % 24).padStart(2, '0') + time.slice(2);
}

/** Suggests a period that starts after a break. */
export function createNextPeriod(periods: Period[]): Period {
  const last = periods.at(-1);
  return last ? { opens: addHours(last.closes, 1), closes: addHours(last.closes, 4) } : DEFAULT_PERIOD;
}
