import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { OpeningInterval, VendorDetail } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

/** The Egyptian week starts on Saturday; the API counts from Monday. */
const WEEKDAYS = [5, 6, 0, 1, 2, 3, 4];

/** Returns an instant with this Cairo weekday and time, for the date formatters. 2024-01-01 was a Monday. */
function buildInstant(weekday: number, time: string): string {
  return `2024-01-0${weekday + 1}T${time}:00+02:00`;
}

function isAllDay({ opens, closes }: OpeningInterval): boolean {
  return opens === closes;
}

export function isAlwaysOpen(hours: OpeningInterval[]): boolean {
  return WEEKDAYS.every((weekday) => hours.some((interval) => interval.weekday === weekday && isAllDay(interval)));
}

export function HoursSheet({ vendor, sheet }: { vendor: VendorDetail; sheet: Disclosure }) {
  const { t } = useTranslation();
  const { formatTime, formatWeekday, pickText } = useFormatter();

  function formatHours(weekday: number): string {
    const periods = vendor.open_hours
      .filter((interval) => interval.weekday === weekday)
      .map((interval) =>
        isAllDay(interval)
          ? t('vendors.hours.allDay')
          : [interval.opens, interval.closes].map((time) => formatTime(buildInstant(weekday, time))).join(' – '),
      );
    return periods.join('\n') || t('vendors.status.closed');
  }

  return (
    <Sheet title={t('vendors.hours.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
      <Card className="gap-2">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} className="flex-row justify-between gap-3">
            <Text weight="bold">{formatWeekday(buildInstant(weekday, '12:00'))}</Text>
            <Text color="ink-soft" align="end" className="shrink">
              {formatHours(weekday)}
            </Text>
          </View>
        ))}
      </Card>
      <Row icon="location" title={vendor.address_text} subtitle={pickText(vendor.district_ar, vendor.district_en)} />
    </Sheet>
  );
}
