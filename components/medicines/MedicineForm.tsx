import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/TextField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showFormError } from '@/lib/api/formErrors';
import { addChronicMedicine, updateChronicMedicine } from '@/lib/api/generated';
import { deleteChronicMedicineMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

const COMMON_INTERVALS_DAYS = [7, 14, 30, 90];

type MedicineValues = { product_id: string | null; name: string; interval_days: string; days_remaining: string };
type MedicineFormProps = { medicineId?: string; defaultValues: MedicineValues; onDone(): void };

export function MedicineForm({ medicineId, defaultValues, onDone }: MedicineFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { control } = form;
  const intervalDays = useWatch({ control, name: 'interval_days' });
  const saving = useApiMutation({
    mutationFn(values: MedicineValues) {
      const body = { ...values, days_remaining: values.days_remaining.trim() || null };
      return medicineId
        ? updateChronicMedicine({ path: { medicine_id: medicineId }, body })
        : addChronicMedicine({ body });
    },
    invalidates: ['medicines'],
    onSuccess: onDone,
    onError: (error) => showFormError(form, error),
  });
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
      <FormField
        control={control}
        name="interval_days"
        label={t('medicines.form.interval')}
        keyboardType="number-pad"
        isRequired
      />
      <View className="flex-row gap-2">
        {COMMON_INTERVALS_DAYS.map((dayCount) => (
          <Chip
            key={dayCount}
            flex={1}
            label={t('medicines.days', { count: dayCount })}
            isSelected={intervalDays === String(dayCount)}
            onPress={() => form.setValue('interval_days', String(dayCount), { shouldValidate: true })}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="days_remaining"
        label={t('medicines.form.remaining')}
        hint={t('medicines.form.remainingHint')}
        keyboardType="number-pad"
      />
      <Button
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
  const sheet = useDisclosure();
  const deletion = useApiMutation({
    ...deleteChronicMedicineMutation(),
    invalidates: ['medicines'],
    onMutate: sheet.close,
    onSuccess: onDeleted,
  });
  return (
    <>
      <Button variant="dangerText" title={t('common.delete')} isLoading={deletion.isPending} onPress={sheet.open} />
      <ConfirmSheet
        title={t('medicines.deleteTitle')}
        message={t('medicines.deleteMessage')}
        confirmTitle={t('common.delete')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => deletion.mutate({ path: { medicine_id: medicineId } })}
      />
    </>
  );
}
