import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import type { ListingDetail } from '@/lib/api/generated';
import { getServerTime } from '@/lib/api/serverTime';
import { useLanguage } from '@/lib/i18n';
import { getCairoDate, useFormatter } from '@/lib/i18n/format';
import {
  addMonths,
  buildMonthWeeks,
  formatMonth,
  formatWeekdayInitial,
  getMonth,
  isBooked,
  REFERENCE_WEEK,
} from '@/lib/listings/calendar';

function getDayColor(isDayBooked: boolean, isDisabled: boolean): ColorName {
  if (isDayBooked) return 'danger';
  return isDisabled ? 'muted-on-dark' : 'ink';
}

type RentalCalendarProps = {
  listing: ListingDetail;
  startsOn?: string;
  endsOn?: string | null;
  onSelect(day: string): void;
};

/** A month grid for choosing a rental's days. Booked days are struck through. */
export function RentalCalendar({ listing, startsOn, endsOn, onSelect }: RentalCalendarProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const language = useLanguage();
  const [today] = useState(() => getCairoDate(getServerTime()));
  const [month, setMonth] = useState(getMonth(today));

  function getFill(day: string): string {
    if (day === startsOn || day === endsOn) return 'bg-brand';
    return startsOn && endsOn && startsOn < day && day < endsOn ? 'bg-brand-faint' : '';
  }

  function renderDay(day: string) {
    const isDayBooked = isBooked(day, listing.booked_ranges);
    const isDisabled = isDayBooked || day < today || day > listing.last_start_day;
    return (
      <Touchable
        key={day}
        flex={1}
        role="radio"
        aria-label={formatDate(day)}
        aria-checked={day === startsOn}
        disabled={isDisabled}
        onPress={() => onSelect(day)}
        className={`min-h-control items-center justify-center rounded-thumbnail ${getFill(day)}`}
      >
        <Text
          weight={isDisabled ? 'regular' : 'bold'}
          color={getDayColor(isDayBooked, isDisabled)}
          style={isDayBooked && { textDecorationLine: 'line-through' }}
        >
          {Number(day.slice(-2))}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="gap-0.5 rounded-card bg-surface p-2">
      <View className="flex-row items-center">
        <IconButton
          variant="text"
          icon="chevron-back"
          label={t('listings.request.previousMonth')}
          isDisabled={month <= getMonth(today)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text aria-live="polite" variant="section" align="center" className="flex-1">
          {formatMonth(month, language)}
        </Text>
        <IconButton
          variant="text"
          icon="chevron-forward"
          label={t('listings.request.nextMonth')}
          isDisabled={month >= getMonth(listing.last_start_day)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row gap-0.5">
        {REFERENCE_WEEK.map((day) => (
          <Text key={day} variant="caption" color="muted" align="center" className="flex-1">
            {formatWeekdayInitial(day, language)}
          </Text>
        ))}
      </View>
      {buildMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row gap-0.5">
          {week.map((day, index) => (day ? renderDay(day) : <View key={index} className="flex-1" />))}
        </View>
      ))}
    </View>
  );
}
