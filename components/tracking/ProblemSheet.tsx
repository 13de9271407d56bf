import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Sheet } from '@/components/ui/Sheet';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import type { ProblemReport } from '@/lib/api/generated';
import { reportOrderProblemMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { showToast } from '@/lib/toast';

const REASONS = ['missing_items', 'damaged_items', 'not_delivered', 'other'] as const;

type ProblemSheetProps = { orderId: string; isOpen: boolean; onClose(): void };

/** The form lives outside the sheet's content, so closing the sheet keeps what was typed. */
export function ProblemSheet({ orderId, isOpen, onClose }: ProblemSheetProps) {
  const { t } = useTranslation();
  const form = useForm<ProblemReport>({ defaultValues: { description: '' } });
  const { field: reasonField } = useController({ control: form.control, name: 'reason' });
  const report = useApiMutation({
    ...reportOrderProblemMutation(),
    invalidates: ['orders'],
    onError: (error) => showFormError(form, error),
    onSuccess() {
      onClose();
      form.reset();
      showToast(t('orders.problem.sent'));
    },
  });
  return (
    <Sheet title={t('orders.problem.title')} isOpen={isOpen} onClose={onClose}>
      <ChoiceChips
        layout="wrap"
        options={REASONS}
        value={reasonField.value}
        getLabel={(reason) => t(`orders.problem.reasons.${reason}`)}
        onChange={reasonField.onChange}
      />
      <FormField multiline control={form.control} name="description" label={t('orders.problem.description')} />
      <SubmitButton
        title={t('orders.problem.submit')}
        blocker={reasonField.value ? undefined : t('orders.problem.chooseReason')}
        isLoading={report.isPending}
        onPress={form.handleSubmit((body) => report.mutate({ path: { order_id: orderId }, body }))}
      />
    </Sheet>
  );
}
