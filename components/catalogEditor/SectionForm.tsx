import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NameFields } from '@/components/forms/NameFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { showConflictAtField } from '@/lib/api/formErrors';
import { createSection, renameSection, type SectionInput, type StaffSection } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';

type SectionFormProps = { path: { vendor_id: string }; section?: StaffSection; onSaved(section: StaffSection): void };

/** The content of a sheet that creates a section, or renames `section`. */
export function SectionForm({ path, section, onSaved }: SectionFormProps) {
  const { t } = useTranslation();
  const form = useForm<SectionInput>({
    defaultValues: { name_ar: section?.name_ar ?? '', name_en: section?.name_en ?? '' },
  });
  const save = useApiMutation({
    mutationFn: (body: SectionInput) =>
      section ? renameSection({ path: { ...path, section_id: section.id }, body }) : createSection({ path, body }),
    invalidates: ['catalog'],
    onSuccess: ({ data }) => onSaved(data),
    onError: (error) => showConflictAtField(form, error, 'duplicate_section_name', 'name_ar'),
  });
  return (
    <>
      <NameFields control={form.control} arabicName="name_ar" englishName="name_en" />
      <SubmitButton
        title={t('common.save')}
        isLoading={save.isPending}
        onPress={form.handleSubmit((body) => save.mutate(body))}
      />
    </>
  );
}
