import { type FieldValues, type Path, type PathValue, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormField } from '@/components/ui/TextField';

const SUGGESTED_AMOUNTS = ['100', '200', '500', '1000'];

type AmountFieldProps<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  label: string;
  hint: string;
  isOnCard?: boolean;
};

/** A required amount in EGP, above chips that fill in a common one. */
export function AmountField<Values extends FieldValues>({ form, name, isOnCard, ...props }: AmountFieldProps<Values>) {
  const { t } = useTranslation();
  const { control } = form;
  const amount = useWatch({ control, name });
  return (
    <>
      <FormField
        {...props}
        isRequired
        control={control}
        name={name}
        suffix={t('units.currency')}
        keyboardType="decimal-pad"
      />
      <ChoiceChips
        isOnCard={isOnCard}
        options={SUGGESTED_AMOUNTS}
        value={amount}
        getLabel={String}
        onChange={(option) => form.setValue(name, option as PathValue<Values, Path<Values>>, { shouldValidate: true })}
      />
    </>
  );
}
