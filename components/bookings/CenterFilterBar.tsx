import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ChoiceRow, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { MedicalCenterSort } from '@/lib/api/generated';
import { applyKindFilter, type CenterFilters } from '@/lib/bookings/centerFilters';
import { BOOKING_KINDS, hasSpecialty } from '@/lib/bookings/kinds';

import { SpecialtySheet } from './SpecialtySheet';

const SORTS: MedicalCenterSort[] = ['nearest', 'soonest', 'cheapest'];

type CenterFilterBarProps = {
  filters: CenterFilters & { sort: MedicalCenterSort };
  canSortByDistance: boolean;
  onChange(filters: CenterFilters): void;
};

export function CenterFilterBar({ filters, canSortByDistance, onChange }: CenterFilterBarProps) {
  const { t } = useTranslation();
  const specialtySheet = useDisclosure();
  const sortSheet = useDisclosure();
  return (
    <>
      <ChoiceChips
        layout="scroll"
        options={[undefined, ...BOOKING_KINDS]}
        value={filters.kind}
        getLabel={(kind) => t(kind ? `bookings.kinds.${kind}` : 'bookings.directory.all')}
        onChange={(kind) => onChange(applyKindFilter(filters, kind))}
      />
      <ChipRow>
        <Chip icon="swap-vertical" label={t(`bookings.directory.sorts.${filters.sort}`)} onPress={sortSheet.open} />
        {(!filters.kind || hasSpecialty(filters.kind)) && (
          <Chip
            icon="options-outline"
            label={t(filters.specialty ? `bookings.specialties.${filters.specialty}` : 'bookings.specialty')}
            isSelected={Boolean(filters.specialty)}
            onPress={specialtySheet.open}
          />
        )}
        {filters.kind !== 'consultation' && (
          <Chip
            icon="home-outline"
            label={t('bookings.homeVisit')}
            isSelected={filters.has_home_visit}
            onPress={() => onChange({ ...filters, has_home_visit: !filters.has_home_visit })}
          />
        )}
      </ChipRow>
      <SpecialtySheet
        hasAllOption
        selected={filters.specialty}
        isOpen={specialtySheet.isOpen}
        onClose={specialtySheet.close}
        onSelect={(specialty) => onChange({ ...filters, specialty })}
      />
      <Sheet title={t('bookings.directory.sortTitle')} isOpen={sortSheet.isOpen} onClose={sortSheet.close}>
        <RowGroup>
          {SORTS.filter((sort) => canSortByDistance || sort !== 'nearest').map((sort) => (
            <ChoiceRow
              key={sort}
              title={t(`bookings.directory.sorts.${sort}`)}
              isSelected={sort === filters.sort}
              onPress={() => {
                sortSheet.close();
                onChange({ ...filters, sort });
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
