import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { FreeSlotDay } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

import { DayTile } from './DayTile';

type SlotPickerProps = { days: FreeSlotDay[]; value?: string; onChange(slotAt: string | undefined): void };

export function SlotPicker({ days, value, onChange }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [chosenDay, setChosenDay] = useState<string>();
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
      />
    );
  }
  return (
    <>
      <SectionTitle title={t('bookings.form.day')} />
      <ChipRow>
        {days.map(({ day }) => (
          <DayTile key={day} day={day} isSelected={day === shownDay.day} onPress={() => selectDay(day)} />
        ))}
      </ChipRow>
      <SectionTitle title={t('bookings.form.time')} />
      <ChoiceChips layout="grid" options={shownDay.times} value={value} getLabel={formatTime} onChange={onChange} />
    </>
  );
}
