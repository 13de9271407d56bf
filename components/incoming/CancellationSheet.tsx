import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/TextField';
import type { Disclosure } from '@/hooks/useDisclosure';
import { showFormError } from '@/lib/api/formErrors';
import type { VendorOrderOut } from '@/lib/api/generated';
import { cancelVendorOrderMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { ORDER_TOPICS, useOrderPath } from '@/lib/incoming/queries';

const COMMON_REASONS = ['unavailable', 'busy', 'closing'] as const;

/** Rejects a new order, or cancels an accepted one. */
export function CancellationSheet({ order, sheet }: { order: VendorOrderOut; sheet: Disclosure }) {
  const { t } = useTranslation();
  const path = useOrderPath(order);
  const form = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const cancellation = useApiMutation({
    ...cancelVendorOrderMutation(),
    invalidates: ORDER_TOPICS,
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
      <View className="flex-row flex-wrap gap-2">
        {COMMON_REASONS.map((key) => {
          const text = t(`incoming.commonReasons.${key}`);
          return (
            <Chip
              key={key}
              label={text}
              isSelected={text === reason}
              onPress={() => form.setValue('reason', text, { shouldValidate: true })}
            />
          );
        })}
      </View>
      <FormField isRequired control={form.control} name="reason" label={t('incoming.reason')} />
    </ConfirmSheet>
  );
}
