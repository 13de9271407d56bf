import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { ActionBar, Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { StaffSection } from '@/lib/api/generated';

import { DeleteSectionSheet } from './DeleteSectionSheet';
import { SectionForm } from './SectionForm';
import { SectionList } from './SectionList';

export function SectionsScreen() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const formSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const [editedSection, setEditedSection] = useState<StaffSection>();

  function openForm(section?: StaffSection): void {
    setEditedSection(section);
    formSheet.open();
  }

  return (
    <Screen header={<Header title={t('catalogEditor.sections.title')} />}>
      <SectionList onEdit={openForm} />
      <ActionBar>
        <Button icon="add" title={t('catalogEditor.sections.new')} onPress={openForm} />
      </ActionBar>
      <Sheet
        title={t(editedSection ? 'catalogEditor.sections.edit' : 'catalogEditor.sections.new')}
        isOpen={formSheet.isOpen}
        onClose={formSheet.close}
      >
        <SectionForm key={editedSection?.id} path={path} section={editedSection} onSaved={formSheet.close} />
        {editedSection && (
          <Button
            variant="dangerText"
            icon="trash-outline"
            title={t('catalogEditor.sections.delete')}
            onPress={() => {
              formSheet.close();
              deleteSheet.open();
            }}
          />
        )}
      </Sheet>
      {editedSection && <DeleteSectionSheet key={editedSection.id} section={editedSection} sheet={deleteSheet} />}
    </Screen>
  );
}
