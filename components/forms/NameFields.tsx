import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/TextField';

type NameFieldsProps<Values extends FieldValues> = {
  control: Control<Values>;
  arabicName: Path<Values>;
  englishName: Path<Values>;
  placeholder?: string;
};

/** A required Arabic name and an optional English one. */
export function NameFields<Values extends FieldValues>(props: NameFieldsProps<Values>) {
  const { control, arabicName, englishName, placeholder } = props;
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name={arabicName} label={t('common.nameAr')} placeholder={placeholder} isRequired />
      <FormField control={control} name={englishName} label={t('common.nameEn')} isLeftToRight />
    </>
  );
}
