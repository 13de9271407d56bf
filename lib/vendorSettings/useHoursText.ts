import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/lib/i18n/format';

import { isAllDay, type Period } from './openingHours';

/** Weekdays and wall-clock times are formatted as instants of one week in Cairo that starts on Monday the 1st. */
function buildInstant(weekday: number, time: string): string {
  return `2024-01-0${weekday + 1}T${time}:00+02:00`;
}

export function useHoursText() {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormatter();
  const formatClockTime = (time: string) => formatTime(buildInstant(0, time));

  function formatPeriods(periods: Period[]): string[] {
    if (periods.length === 0) return [t('vendorSettings.hours.closed')];
    if (isAllDay(periods)) return [t('vendorSettings.hours.allDay')];
    return periods.map(({ opens, closes }) => `${formatClockTime(opens)} – ${formatClockTime(closes)}`);
  }

  return {
    formatClockTime,
    formatPeriods,
    formatDayName: (weekday: number) => formatWeekday(buildInstant(weekday, '12:00')),
  };
}
