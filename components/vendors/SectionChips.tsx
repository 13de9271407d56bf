import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import type { SectionOut } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

type SectionChipsProps = {
  sections: SectionOut[];
  selectedId: string | undefined;
  onSelect(sectionId: string | undefined): void;
};

export function SectionChips({ sections, selectedId, onSelect }: SectionChipsProps) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  if (sections.length < 2) return null;
  return (
    <ChipRow>
      <Chip
        label={t('vendors.catalog.all')}
        isSelected={selectedId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {sections.map((section) => (
        <Chip
          key={section.id}
          label={pickName(section)}
          isSelected={section.id === selectedId}
          onPress={() => onSelect(section.id)}
        />
      ))}
    </ChipRow>
  );
}
