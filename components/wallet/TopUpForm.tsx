import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormField } from '@/components/ui/TextField';
import { showFormError } from '@/lib/api/formErrors';
import { createTopUp, type TopUpRequest } from '@/lib/api/generated';
import { sendIdempotently } from '@/lib/api/idempotency';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { openPaymentScreen } from '@/lib/payments/cardPayment';

const SUGGESTED_AMOUNTS = ['100', '200', '500', '1000'];

export function TopUpForm({ onStarted }: { onStarted(): void }) {
  const { t } = useTranslation();
  const form = useForm<TopUpRequest>({ defaultValues: { amount: '' } });
  const amount = useWatch({ control: form.control, name: 'amount' });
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
      <ChoiceChips
        options={SUGGESTED_AMOUNTS}
        value={amount}
        getLabel={String}
        onChange={(suggestion) => form.reset({ amount: suggestion })}
      />
      <FormField
        control={form.control}
        name="amount"
        isRequired
        label={t('wallet.amount')}
        hint={t('checkout.cardHint')}
        suffix={t('units.currency')}
        keyboardType="decimal-pad"
      />
      <Button
        title={t('wallet.continueToPayment')}
        isLoading={topUp.isPending}
        onPress={form.handleSubmit((body) => topUp.mutate(body))}
      />
    </>
  );
}
