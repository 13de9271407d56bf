import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/hooks/useDisclosure';
import { reorderSections, type StaffSection } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useSections } from '@/lib/catalogEditor/useSections';
import { useFormatter } from '@/lib/i18n/format';
import { useVendorPath } from '@/lib/vendorSettings/useVendorSettings';

import { DeleteSectionSheet } from './DeleteSectionSheet';
import { SectionForm } from './SectionForm';

export function SectionsScreen() {
  const { t } = useTranslation();
  const path = useVendorPath();
  const sectionsQuery = useSections();
  const formSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  const [editedSection, setEditedSection] = useState<StaffSection>();

  function openForm(section?: StaffSection): void {
    setEditedSection(section);
    formSheet.open();
  }

  return (
    <ScrollScreen
      header={<Header title={t('catalogEditor.sections.title')} />}
      footer={<Button icon="add" title={t('catalogEditor.sections.new')} onPress={openForm} />}
      onRefresh={sectionsQuery.refetch}
    >
      <QueryContent query={sectionsQuery}>
        {(sections) =>
          sections.length > 0 ? (
            <SectionList savedSections={sections} onEdit={openForm} />
          ) : (
            <EmptyState
              illustration="memo"
              title={t('catalogEditor.sections.emptyTitle')}
              message={t('catalogEditor.sections.emptyMessage')}
            />
          )
        }
      </QueryContent>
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
    </ScrollScreen>
  );
}

function SectionList({
  savedSections,
  onEdit,
}: {
  savedSections: StaffSection[];
  onEdit(section: StaffSection): void;
}) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const path = useVendorPath();
  const reorder = useApiMutation({
    mutationFn: (order: StaffSection[]) => reorderSections({ path, body: { section_ids: order.map(({ id }) => id) } }),
    invalidates: ['catalog'],
    // Quick taps reach the server in order.
    scope: { id: 'section-order' },
  });
  const sections = reorder.isPending ? reorder.variables : savedSections;

  function moveSection(section: StaffSection, newIndex: number): void {
    const others = sections.filter((other) => other !== section);
    reorder.mutate([...others.slice(0, newIndex), section, ...others.slice(newIndex)]);
  }

  return (
    <>
      <Text color="muted">{t('catalogEditor.sections.orderHint')}</Text>
      {sections.map((section, index) => (
        <View key={section.id} className="flex-row items-center gap-2 rounded-row bg-surface pe-3">
          <Touchable flex={1} onPress={() => onEdit(section)} className="flex-row items-center gap-3 py-2.5 ps-4">
            <Icon name="create-outline" />
            <View className="flex-1">
              <Text weight="bold">{pickName(section)}</Text>
              <Text variant="caption" color="muted">
                {t('catalogEditor.productCount', { count: section.product_count })}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="arrow-up"
            variant={index === 0 ? 'text' : 'subtle'}
            label={t('catalogEditor.sections.moveUp', { name: pickName(section) })}
            isDisabled={index === 0}
            onPress={() => moveSection(section, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            variant={index === sections.length - 1 ? 'text' : 'subtle'}
            label={t('catalogEditor.sections.moveDown', { name: pickName(section) })}
            isDisabled={index === sections.length - 1}
            onPress={() => moveSection(section, index + 1)}
          />
        </View>
      ))}
    </>
  );
}
