import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { OpeningInterval, VendorDetail } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getDayPeriods, isAllDay, WEEKDAYS } from '@/lib/vendorSettings/openingHours';
import { useHoursText } from '@/lib/vendorSettings/useHoursText';

export function isAlwaysOpen(hours: OpeningInterval[]): boolean {
  return WEEKDAYS.every((weekday) => isAllDay(getDayPeriods(hours, weekday)));
}

export function HoursSheet({ vendor, sheet }: { vendor: VendorDetail; sheet: Disclosure }) {
  const { t } = useTranslation();
  const { pickText } = useFormatter();
  const { formatDayName, formatPeriods } = useHoursText();
  return (
    <Sheet title={t('vendors.hours.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
      <Card className="gap-2">
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} className="flex-row justify-between gap-3">
            <Text weight="bold">{formatDayName(weekday)}</Text>
            <Text color="ink-soft" align="end" className="shrink">
              {formatPeriods(getDayPeriods(vendor.open_hours, weekday)).join('\n')}
            </Text>
          </View>
        ))}
      </Card>
      <Row icon="location" title={vendor.address_text} subtitle={pickText(vendor.district_ar, vendor.district_en)} />
    </Sheet>
  );
}
