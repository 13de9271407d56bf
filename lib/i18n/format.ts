import i18next from 'i18next';

import type { Locale } from '@/lib/api/generated';
import { getServerTime } from '@/lib/api/serverTime';

import { useLanguage } from './index';

const TIME_ZONE = 'Africa/Cairo';
const INTL_LOCALES = { ar: 'ar-EG', en: 'en-GB' };
const DAY_MS = 24 * 60 * 60 * 1000;

type Instant = string | number | Date;

const integerFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });
const piastreFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
// Hermes uses the phone's locale data, in which `en-CA` is YYYY-MM-DD only in some versions. `en-US` is stable.
const numericDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Keeps `text` left-to-right inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

export function normalizeDigits(text: string): string {
  // Both Arabic digit blocks start at a code point whose last four bits are zero.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Formats an E.164 number as Egyptians write it: 0100 123 4567. */
export function formatPhone(phone: string): string {
  return isolateLeftToRight(phone.replace(/^\+20(\d{3})(\d{3})(\d{4})$/, '0$1 $2 $3'));
}

export function formatNumber(value: number | string): string {
  return integerFormat.format(Number(value));
}

/** Formats seconds as m:ss, or h:mm:ss from one hour. */
export function formatCountdown(totalSeconds: number): string {
  return new Date(totalSeconds * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}

/** Returns the Cairo calendar date as YYYY-MM-DD. */
export function getCairoDate(instant: Instant): string {
  const [month, day, year] = numericDateFormat.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

function createFormatter(language: Locale) {
  const t = i18next.getFixedT(language);

  function createDateFormat(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    const format = new Intl.DateTimeFormat(INTL_LOCALES[language], { timeZone: TIME_ZONE, ...options });
    // Hermes on iOS does not support `numberingSystem`.
    return (instant) => normalizeDigits(format.format(new Date(instant)));
  }

  const formatTime = createDateFormat({ hour: 'numeric', minute: '2-digit', hour12: true });
  const formatDate = createDateFormat({ day: 'numeric', month: 'long' });
  const formatWeekday = createDateFormat({ weekday: 'long' });

  /** `hasSign` adds a plus to positive amounts. */
  function formatMoney(amount: string | number, hasSign = false): string {
    const value = Math.round(Number(amount) * 100) / 100;
    const digits = (Number.isInteger(value) ? integerFormat : piastreFormat).format(Math.abs(value));
    const positiveSign = hasSign && value > 0 ? '+' : '';
    const sign = value < 0 ? '−' : positiveSign;
    return t(sign ? 'units.signedMoney' : 'units.money', { sign, amount: digits });
  }

  /** Returns "Today", "Yesterday", "Tomorrow" or the date. */
  function formatDay(instant: Instant): string {
    const dayOffset = (Date.parse(getCairoDate(instant)) - Date.parse(getCairoDate(getServerTime()))) / DAY_MS;
    const dayNames: Record<number, string> = {
      [-1]: t('units.yesterday'),
      0: t('units.today'),
      1: t('units.tomorrow'),
    };
    return dayNames[dayOffset] ?? formatDate(instant);
  }

  /** Falls back to the other language, because vendors may leave one empty. */
  function pickText(arabic: string, english: string): string {
    return language === 'ar' ? arabic || english : english || arabic;
  }

  return {
    formatMoney,
    formatTime,
    formatDate,
    formatWeekday,
    formatDay,
    formatDayAndTime: (instant: Instant) => `${formatDay(instant)} · ${formatTime(instant)}`,
    formatDistance: (distanceKm: number | string) => t('units.distance', { distance: formatNumber(distanceKm) }),
    pickText,
    pickName: (record: { name_ar: string; name_en: string }) => pickText(record.name_ar, record.name_en),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters: Partial<Record<Locale, Formatter>> = {};

export function getFormatter(language: Locale): Formatter {
  return (formatters[language] ??= createFormatter(language));
}

/** The formatters of the current language. React Compiler sees them change, which it cannot for plain imports. */
export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
