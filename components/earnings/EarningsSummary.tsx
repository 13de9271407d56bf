import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FigureCard } from '@/components/ui/FigureCard';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import type { Earnings } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 6;
const WEEKDAY_KEYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'] as const;

/** Today, the last seven days and the balance with Sabat, for a captain or a vendor. */
export function EarningsSummary({ earnings }: { earnings: Earnings | undefined }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (!earnings) return <Skeleton height={340} radius={radii.card} />;
  const balance = Number(earnings.balance);
  const balanceKind = balance < 0 ? 'owed' : 'due';
  return (
    <>
      <FigureCard
        label={t('earnings.today')}
        figure={formatMoney(earnings.today.amount)}
        detail={t('earnings.orders', { count: earnings.today.order_count })}
        illustration="coin"
      />
      <WeekChart earnings={earnings} />
      <Row
        icon="cash"
        title={t(`earnings.${balanceKind}.title`)}
        subtitle={t(`earnings.${balanceKind}.hint`)}
        trailing={<Text variant="section">{formatMoney(Math.abs(balance))}</Text>}
      />
    </>
  );
}

function WeekChart({ earnings: { days, week } }: { earnings: Earnings }) {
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
