import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { AmountField } from '@/components/payments/AmountField';
import { showFormError } from '@/lib/api/formErrors';
import { createTopUp, type TopUpRequest } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { openPaymentScreen } from '@/lib/payments/cardPayment';

export function TopUpForm({ onStarted }: { onStarted(): void }) {
  const { t } = useTranslation();
  const form = useForm<TopUpRequest>({ defaultValues: { amount: '' } });
  const topUp = useApiMutation({
    mutationFn: (body: TopUpRequest) =>
      sendIdempotently('createTopUp', body, (headers) => createTopUp({ body, headers })),
    onSuccess({ data: payment }) {
      onStarted();
      openPaymentScreen(payment.id);
    },
    onError: (error) => showFormError(form, error),
  });
  return (
    <>
      <AmountField form={form} name="amount" label={t('wallet.amount')} hint={t('checkout.cardHint')} />
      <SubmitButton
        title={t('wallet.continueToPayment')}
        isLoading={topUp.isPending}
        onPress={form.handleSubmit((body) => topUp.mutate(body))}
      />
    </>
  );
}
