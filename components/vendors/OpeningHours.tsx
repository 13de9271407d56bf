import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { VendorDetail } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';
import { getDayPeriods, isAllDay, WEEKDAYS } from '@/lib/vendorSettings/openingHours';
import { useHoursText } from '@/lib/vendorSettings/useHoursText';

import { OpenBadge } from './OpenBadge';

/** The vendor's open badge, which opens its weekly hours and address. */
export function OpeningHours({ vendor }: { vendor: VendorDetail }) {
  const { t } = useTranslation();
  const { pickText } = useFormatter();
  const { formatDayName, formatPeriods } = useHoursText();
  const sheet = useDisclosure();
  const hours = vendor.open_hours;
  // The list's copy of a vendor, which is all that there may be offline, has no hours.
  if (hours.length === 0) {
    return (
      <View className="min-h-control justify-center">
        <OpenBadge vendor={vendor} />
      </View>
    );
  }

  const isAlwaysOpen = WEEKDAYS.every((weekday) => isAllDay(getDayPeriods(hours, weekday)));
  return (
    <View>
      <Touchable
        accessibilityHint={t('vendors.hours.title')}
        className="min-h-control flex-row items-center gap-1"
        onPress={sheet.open}
      >
        <OpenBadge vendor={vendor} isAlwaysOpen={isAlwaysOpen} />
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      <Sheet title={t('vendors.hours.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Card className="gap-2">
          {WEEKDAYS.map((weekday) => (
            <View key={weekday} className="flex-row justify-between gap-3">
              <Text weight="bold">{formatDayName(weekday)}</Text>
              <Text color="ink-soft" align="end" className="shrink">
                {formatPeriods(getDayPeriods(hours, weekday)).join('\n')}
              </Text>
            </View>
          ))}
        </Card>
        <Row icon="location" title={vendor.address_text} subtitle={pickText(vendor.district_ar, vendor.district_en)} />
      </Sheet>
    </View>
  );
}
