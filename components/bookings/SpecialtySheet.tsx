import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { Specialty } from '@/lib/api/generated';
import { SPECIALTIES } from '@/lib/bookings/kinds';

type SpecialtySheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  selected?: Specialty | null;
  hasAllOption?: boolean;
  onSelect(specialty: Specialty | undefined): void;
};

export function SpecialtySheet({ selected, hasAllOption, onSelect, ...sheetProps }: SpecialtySheetProps) {
  const { t } = useTranslation();

  function selectSpecialty(specialty?: Specialty): void {
    sheetProps.onClose();
    onSelect(specialty);
  }

  return (
    <Sheet title={t('bookings.specialty')} {...sheetProps}>
      <View className="flex-row flex-wrap gap-2">
        {hasAllOption && (
          <Chip label={t('bookings.directory.allSpecialties')} isSelected={!selected} onPress={selectSpecialty} />
        )}
        {SPECIALTIES.map((specialty) => (
          <Chip
            key={specialty}
            label={t(`bookings.specialties.${specialty}`)}
            isSelected={specialty === selected}
            onPress={() => selectSpecialty(specialty)}
          />
        ))}
      </View>
    </Sheet>
  );
}
