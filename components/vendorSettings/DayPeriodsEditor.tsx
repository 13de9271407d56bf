import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import {
  ALL_DAY,
  createNextPeriod,
  DEFAULT_PERIOD,
  isAllDay,
  isOvernight,
  MAX_PERIODS_PER_DAY,
  type Period,
} from '@/lib/vendorSettings/openingHours';
import { useHoursText } from '@/lib/vendorSettings/useHoursText';

import { ClockTimePicker } from './ClockTimePicker';

const EDGES = ['opens', 'closes'] as const;

type EditedTime = { index: number; edge: keyof Period };

export function DayPeriodsEditor({ periods, onChange }: { periods: Period[]; onChange(periods: Period[]): void }) {
  const { t } = useTranslation();
  const [editedTime, setEditedTime] = useState<EditedTime | null>(null);
  // A time that passes through midnight while it is being picked must not close the picker.
  const isAllDayMode = isAllDay(periods) && !editedTime;
  const isCustomMode = periods.length > 0 && !isAllDayMode;

  function resetPeriods(newPeriods: Period[]): void {
    setEditedTime(null);
    onChange(newPeriods);
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Chip
          flex={1}
          label={t('vendorSettings.hours.custom')}
          isSelected={isCustomMode}
          onPress={() => resetPeriods(isCustomMode ? periods : [DEFAULT_PERIOD])}
        />
        <Chip
          flex={1}
          label={t('vendorSettings.hours.allDay')}
          isSelected={isAllDayMode}
          onPress={() => resetPeriods([ALL_DAY])}
        />
        <Chip
          flex={1}
          label={t('vendorSettings.hours.closed')}
          isSelected={periods.length === 0}
          onPress={() => resetPeriods([])}
        />
      </View>
      {isCustomMode &&
        periods.map((period, index) => (
          <PeriodCard
            key={index}
            period={period}
            editedEdge={editedTime?.index === index ? editedTime.edge : null}
            onEditEdge={(edge) => setEditedTime(edge && { index, edge })}
            onChange={(changed) => onChange(periods.map((other) => (other === period ? changed : other)))}
            onRemove={() => resetPeriods(periods.filter((other) => other !== period))}
          />
        ))}
      {isCustomMode && periods.length < MAX_PERIODS_PER_DAY && (
        <Button
          isCompact
          variant="text"
          icon="add"
          title={t('vendorSettings.hours.addPeriod')}
          onPress={() => resetPeriods([...periods, createNextPeriod(periods)])}
        />
      )}
    </>
  );
}

type PeriodCardProps = {
  period: Period;
  editedEdge: keyof Period | null;
  onEditEdge(edge: keyof Period | null): void;
  onChange(period: Period): void;
  onRemove(): void;
};

function PeriodCard({ period, editedEdge, onEditEdge, onChange, onRemove }: PeriodCardProps) {
  const { t } = useTranslation();
  const { formatClockTime } = useHoursText();
  return (
    <View className="gap-2 rounded-card bg-surface p-2">
      <View className="flex-row items-center gap-2">
        {EDGES.map((edge) => (
          <Touchable
            key={edge}
            flex={1}
            aria-expanded={edge === editedEdge}
            onPress={() => onEditEdge(edge === editedEdge ? null : edge)}
            className={`rounded-row px-3 py-1 ${edge === editedEdge ? 'bg-brand-soft' : 'bg-background'}`}
          >
            <Text variant="caption" color="ink-soft">
              {t(`vendorSettings.hours.${edge}`)}
            </Text>
            <Text variant="section">{formatClockTime(period[edge])}</Text>
          </Touchable>
        ))}
        <IconButton
          icon="trash-outline"
          variant="dangerText"
          label={t('vendorSettings.hours.removePeriod')}
          onPress={onRemove}
        />
      </View>
      {isOvernight(period) && (
        <View className="flex-row">
          <Badge tone="brand" icon="moon" label={t('vendorSettings.hours.overnight')} />
        </View>
      )}
      {editedEdge && (
        <ClockTimePicker value={period[editedEdge]} onChange={(time) => onChange({ ...period, [editedEdge]: time })} />
      )}
    </View>
  );
}
