import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { FreeSlotDay } from '@/lib/api/generated';
import { callPhone } from '@/lib/externalApps';
import { useFormatter } from '@/lib/i18n/format';

import { DayTile } from './DayTile';

const COLLAPSED_TIME_COUNT = 12;

type SlotPickerProps = {
  days: FreeSlotDay[];
  centerPhone: string;
  value?: string;
  onChange(slotAt: string | undefined): void;
};

export function SlotPicker({ days, centerPhone, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [chosenDay, setChosenDay] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDay = days.find(({ day }) => day === chosenDay) ?? days[0];

  function selectDay(day: string): void {
    setChosenDay(day);
    if (day !== shownDay?.day) onChange(undefined);
  }

  if (!shownDay) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('bookings.form.noSlotsTitle')}
        message={t('bookings.form.noSlotsMessage')}
      >
        <Button icon="call" title={t('common.call')} onPress={() => callPhone(centerPhone)} />
      </EmptyState>
    );
  }

  const times = isExpanded ? shownDay.times : shownDay.times.slice(0, COLLAPSED_TIME_COUNT);
  return (
    <>
      <SectionTitle title={t('bookings.form.day')} />
      <ChipRow>
        {days.map(({ day }) => (
          <DayTile key={day} day={day} isSelected={day === shownDay.day} onPress={() => selectDay(day)} />
        ))}
      </ChipRow>
      <SectionTitle title={t('bookings.form.time')} />
      <ChoiceChips layout="grid" options={times} value={value} getLabel={formatTime} onChange={onChange} />
      {times.length < shownDay.times.length && (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          title={t('bookings.form.moreTimes')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
