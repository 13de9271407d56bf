import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Earnings } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 6;
const WEEKDAY_KEYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

export function WeekChart({ earnings: { days, week } }: { earnings: Earnings }) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = days.find(({ day }) => day === selectedDate);
  const shownTotal = selectedDay ?? week;
  const maxAmount = Math.max(1, ...days.map(({ amount }) => Number(amount)));
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="section">{selectedDay ? formatDay(selectedDay.day) : t('earnings.week')}</Text>
          <Text variant="caption" color="muted">
            {t('earnings.orders', { count: shownTotal.order_count })}
          </Text>
        </View>
        <Text variant="title">{formatMoney(shownTotal.amount)}</Text>
      </View>
      <View className="flex-row">
        {days.map(({ day, amount }) => {
          const isSelected = day === selectedDate;
          const fill = Number(amount) > 0 ? 'bg-brand' : 'bg-border';
          return (
            <Pressable
              key={day}
              role="button"
              aria-label={`${formatDay(day)}: ${formatMoney(amount)}`}
              onPress={() => setSelectedDate(isSelected ? undefined : day)}
              className="flex-1 items-center justify-end gap-1"
              style={{ minHeight: MAX_BAR_HEIGHT + 26 }}
            >
              <View
                className={`w-6 rounded-lg ${isSelected ? 'bg-ink' : fill}`}
                style={{ height: Math.max((Number(amount) / maxAmount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }}
              />
              <Text variant="caption" color={isSelected ? 'ink' : 'muted'} allowFontScaling={false} numberOfLines={1}>
                {t(`earnings.weekdays.${WEEKDAY_KEYS[new Date(day).getUTCDay()] ?? 'sunday'}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}
