import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import type { StaffSection } from '@/lib/api/generated';
import { MAX_SHOWN_SECTION_COUNT } from '@/lib/catalogEditor/useSections';
import { useFormatter } from '@/lib/i18n/format';

type SectionChoicesProps = { sections: StaffSection[]; selectedId?: string; onSelect(section: StaffSection): void };

/** Radio rows for a sheet, with a search field when there are too many to show. */
export function SectionChoices({ sections, selectedId, onSelect }: SectionChoicesProps) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = sections.filter(({ name_ar, name_en }) => `${name_ar} ${name_en}`.toLowerCase().includes(query));
  return (
    <>
      {sections.length > MAX_SHOWN_SECTION_COUNT && (
        <SearchField placeholder={t('catalogEditor.sections.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matches.slice(0, MAX_SHOWN_SECTION_COUNT).map((section) => (
        <ChoiceRow
          key={section.id}
          title={pickName(section)}
          isSelected={section.id === selectedId}
          onPress={() => onSelect(section)}
        />
      ))}
    </>
  );
}
