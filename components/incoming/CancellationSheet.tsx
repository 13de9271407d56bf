import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/TextField';
import type { Disclosure } from '@/hooks/useDisclosure';
import { showFormError } from '@/lib/api/formErrors';
import type { VendorOrderOut } from '@/lib/api/generated';
import { cancelVendorOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useOrderPath } from '@/lib/incoming/queries';

const COMMON_REASONS = ['unavailable', 'busy', 'closing'] as const;

/** Rejects a new order, or cancels an accepted one. */
export function CancellationSheet({ order, sheet }: { order: VendorOrderOut; sheet: Disclosure }) {
  const { t } = useTranslation();
  const path = useOrderPath(order);
  const form = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const cancellation = useApiMutation({
    ...cancelVendorOrderMutation(),
    invalidates: ['orders'],
    onSuccess: sheet.close,
    onError: (error) => showFormError(form, error),
  });
  const action = order.status === 'placed' ? 'rejection' : 'cancellation';
  return (
    <ConfirmSheet
      title={t(`incoming.${action}.title`, { number: order.number })}
      message={t('incoming.cancellationMessage')}
      confirmTitle={t(`incoming.${action}.confirm`)}
      isOpen={sheet.isOpen}
      isLoading={cancellation.isPending}
      onClose={sheet.close}
      onConfirm={form.handleSubmit((body) => cancellation.mutate({ path, body }))}
    >
      <ChoiceChips
        layout="wrap"
        options={COMMON_REASONS.map((key) => t(`incoming.commonReasons.${key}`))}
        value={reason}
        getLabel={String}
        onChange={(text) => form.setValue('reason', text, { shouldValidate: true })}
      />
      <FormField isRequired control={form.control} name="reason" label={t('incoming.reason')} />
    </ConfirmSheet>
  );
}
