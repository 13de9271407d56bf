import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { ProductFormValues } from '@/lib/catalogEditor/productForm';
import { useSections } from '@/lib/catalogEditor/useSections';
import { useFormatter } from '@/lib/i18n/format';

import { SectionChoices } from './SectionChoices';
import { SectionForm } from './SectionForm';

/** Chooses the product's section, or creates one without leaving the form. */
export function SectionField({ control }: { control: Control<ProductFormValues> }) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const path = useVendorPath();
  const sectionsQuery = useSections();
  const sheet = useDisclosure();
  const creation = useDisclosure();
  const { field, fieldState } = useController({
    control,
    name: 'section_id',
    rules: { required: t('catalogEditor.fields.sectionMissing') },
  });
  const selected = sectionsQuery.data?.find(({ id }) => id === field.value);

  function openSheet(): void {
    if (sectionsQuery.data?.length === 0) creation.open();
    else creation.close();
    sheet.open();
  }

  function selectSection({ id }: { id: string }): void {
    field.onChange(id);
    sheet.close();
  }

  return (
    <FieldFrame label={t('catalogEditor.fields.section')} error={fieldState.error?.message}>
      <Row
        icon="albums"
        title={selected ? pickName(selected) : t('catalogEditor.sections.choose')}
        onPress={openSheet}
      />
      <Sheet
        title={t(creation.isOpen ? 'catalogEditor.sections.new' : 'catalogEditor.sections.choose')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        {creation.isOpen ? (
          <SectionForm path={path} onSaved={selectSection} />
        ) : (
          <>
            <Button variant="secondary" icon="add" title={t('catalogEditor.sections.new')} onPress={creation.open} />
            <QueryContent query={sectionsQuery} skeleton={<RowsSkeleton rowCount={3} />}>
              {(sections) => <SectionChoices sections={sections} selectedId={field.value} onSelect={selectSection} />}
            </QueryContent>
          </>
        )}
      </Sheet>
    </FieldFrame>
  );
}
