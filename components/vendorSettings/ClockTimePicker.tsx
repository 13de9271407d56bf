import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { isolateLeftToRight } from '@/lib/i18n/format';
import { buildClockTime, type ClockParts, parseClockTime } from '@/lib/vendorSettings/openingHours';

const HOUR_ROWS = [
  [1, 2, 3, 4, 5, 6],
  [7, 8, 9, 10, 11, 12],
];
const MINUTES = [0, 15, 30, 45];

/** `value` is HH:MM on the 24-hour clock. */
export function ClockTimePicker({ value, onChange }: { value: string; onChange(value: string): void }) {
  const { t } = useTranslation();
  const parts = parseClockTime(value);

  function renderChip(label: string, changes: Partial<ClockParts>) {
    const time = buildClockTime({ ...parts, ...changes });
    return (
      <Chip key={label} flex={1} isOnCard label={label} isSelected={time === value} onPress={() => onChange(time)} />
    );
  }

  return (
    <View className="gap-2">
      {HOUR_ROWS.map((hours, index) => (
        <View key={index} className="flex-row gap-0.5">
          {hours.map((hour) => renderChip(String(hour), { hour }))}
        </View>
      ))}
      <Divider />
      <View className="flex-row gap-1">
        {MINUTES.map((minute) => renderChip(isolateLeftToRight(`:${String(minute).padStart(2, '0')}`), { minute }))}
      </View>
      <View className="flex-row gap-1">
        {renderChip(t('vendorSettings.hours.am'), { isAfternoon: false })}
        {renderChip(t('vendorSettings.hours.pm'), { isAfternoon: true })}
      </View>
    </View>
  );
}
