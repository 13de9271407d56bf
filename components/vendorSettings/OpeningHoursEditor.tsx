import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { OpeningInterval } from '@/lib/api/generated';
import { getDayPeriods, type Period, replacePeriods, WEEKDAYS } from '@/lib/vendorSettings/openingHours';
import { useHoursText } from '@/lib/vendorSettings/useHoursText';

import { DayPeriodsEditor } from './DayPeriodsEditor';

type OpeningHoursEditorProps = { value: OpeningInterval[]; onChange(value: OpeningInterval[]): void; error?: string };

/** A row for each weekday, which opens a sheet with that day's periods. */
export function OpeningHoursEditor({ value, onChange, error }: OpeningHoursEditorProps) {
  const { t } = useTranslation();
  const { formatDayName } = useHoursText();
  const sheet = useDisclosure();
  const [editedWeekday, setEditedWeekday] = useState(0);
  const editedPeriods = getDayPeriods(value, editedWeekday);

  return (
    <>
      {error !== undefined && <Notice tone="danger" icon="alert-circle" message={error} />}
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <Row
            key={weekday}
            title={formatDayName(weekday)}
            trailing={<DaySummary periods={getDayPeriods(value, weekday)} />}
            onPress={() => {
              setEditedWeekday(weekday);
              sheet.open();
            }}
          />
        ))}
      </RowGroup>
      <Sheet
        title={formatDayName(editedWeekday)}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button title={t('vendorSettings.hours.done')} onPress={sheet.close} />}
      >
        <DayPeriodsEditor
          periods={editedPeriods}
          onChange={(periods) => onChange(replacePeriods(value, [editedWeekday], periods))}
        />
        {editedPeriods.length > 0 && (
          <Button
            variant="secondary"
            icon="copy-outline"
            title={t('vendorSettings.hours.copyToWeek')}
            onPress={() => {
              onChange(replacePeriods(value, WEEKDAYS, editedPeriods));
              sheet.close();
            }}
          />
        )}
      </Sheet>
    </>
  );
}

function DaySummary({ periods }: { periods: Period[] }) {
  const { formatPeriods } = useHoursText();
  return (
    <View className="flex-row items-center gap-2">
      <View className="items-end">
        {formatPeriods(periods).map((line, index) => (
          <Text key={index} color={periods.length > 0 ? 'ink-soft' : 'danger'}>
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </View>
  );
}
