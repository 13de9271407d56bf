import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import {
  addChronicMedicine,
  type ChronicMedicineInput,
  type ProductOut,
  updateChronicMedicine,
} from '@/lib/api/generated';
import { deleteChronicMedicineMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { normalizeDigits, useFormatter } from '@/lib/i18n/format';

import { ProductField } from './ProductField';

const COMMON_INTERVALS_DAYS = [7, 14, 30, 90];

type MedicineValues = { product: ProductOut | null; name: string; interval_days: string; days_remaining: string };
type MedicineFormProps = { medicineId?: string; defaultValues: MedicineValues; onDone(): void };

function buildMedicineInput({ product, days_remaining, ...values }: MedicineValues): ChronicMedicineInput {
  return { ...values, product_id: product?.id ?? null, days_remaining: days_remaining.trim() || null };
}

export function MedicineForm({ medicineId, defaultValues, onDone }: MedicineFormProps) {
  const { t } = useTranslation();
  const { pickName } = useFormatter();
  const form = useForm({ defaultValues });
  const { control } = form;
  const [name, product, intervalDays] = useWatch({ control, name: ['name', 'product', 'interval_days'] });
  const saving = useApiMutation({
    mutationFn(values: MedicineValues) {
      const body = buildMedicineInput(values);
      return medicineId
        ? updateChronicMedicine({ path: { medicine_id: medicineId }, body })
        : addChronicMedicine({ body });
    },
    invalidates: ['medicines'],
    onSuccess: onDone,
    onError: (error) => showFormError(form, error),
  });

  function selectProduct(newProduct: ProductOut | null): void {
    form.setValue('product', newProduct);
    if (newProduct) form.setValue('name', pickName(newProduct), { shouldValidate: true });
  }

  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('medicines.form.name')}
        placeholder={t('medicines.form.namePlaceholder')}
        autoCorrect={false}
        isRequired
      />
      <ProductField searchText={name} value={product} onChange={selectProduct} />
      <FormField
        control={control}
        name="interval_days"
        label={t('medicines.form.interval')}
        keyboardType="number-pad"
        isRequired
      />
      <ChoiceChips
        options={COMMON_INTERVALS_DAYS}
        value={Number(normalizeDigits(intervalDays))}
        getLabel={(count) => t('medicines.days', { count })}
        onChange={(count) => form.setValue('interval_days', String(count), { shouldValidate: true })}
      />
      <FormField
        control={control}
        name="days_remaining"
        label={t('medicines.form.remaining')}
        hint={t('medicines.form.remainingHint')}
        keyboardType="number-pad"
      />
      <SubmitButton
        title={t('common.save')}
        isLoading={saving.isPending}
        onPress={form.handleSubmit((values) => saving.mutate(values))}
      />
      {medicineId !== undefined && <DeleteButton medicineId={medicineId} onDeleted={onDone} />}
    </>
  );
}

function DeleteButton({ medicineId, onDeleted }: { medicineId: string; onDeleted(): void }) {
  const { t } = useTranslation();
  const deletion = useApiMutation({
    ...deleteChronicMedicineMutation(),
    invalidates: ['medicines'],
    onSuccess: onDeleted,
  });
  return (
    <ConfirmButton
      title={t('common.delete')}
      sheetTitle={t('medicines.deleteTitle')}
      message={t('medicines.deleteMessage')}
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate({ path: { medicine_id: medicineId } })}
    />
  );
}
