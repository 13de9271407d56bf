import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { OpeningHoursEditor } from '@/components/vendorSettings/OpeningHoursEditor';
import type { SlotScheduleInput } from '@/lib/api/generated';

const SLOT_MINUTE_CHOICES = [15, 20, 30, 45, 60];
const MAX_CAPACITY = 50;

type PatternFieldsProps = { value: SlotScheduleInput; onChange(value: SlotScheduleInput): void };

export function PatternFields({ value: { hours, slot_minutes, capacity }, onChange }: PatternFieldsProps) {
  const { t } = useTranslation();

  function updatePattern(changes: Partial<SlotScheduleInput>): void {
    onChange({ hours, slot_minutes, capacity, ...changes });
  }

  return (
    <>
      <FieldFrame label={t('medicalStaff.slots.length')}>
        <ChoiceChips
          options={SLOT_MINUTE_CHOICES}
          value={slot_minutes}
          getLabel={(count) => t('units.minutesShort', { count })}
          onChange={(minutes) => updatePattern({ slot_minutes: minutes })}
        />
      </FieldFrame>
      <Row
        title={t('medicalStaff.slots.capacity')}
        trailing={
          <Stepper
            label={t('medicalStaff.slots.capacity')}
            value={capacity}
            min={1}
            max={MAX_CAPACITY}
            onChange={(count) => updatePattern({ capacity: count })}
          />
        }
      />
      <FieldFrame label={t('medicalStaff.slots.hours')}>
        <OpeningHoursEditor value={hours} onChange={(intervals) => updatePattern({ hours: intervals })} />
      </FieldFrame>
    </>
  );
}
