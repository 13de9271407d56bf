import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/forms/SubmitButton';
import { FigureCard } from '@/components/ui/FigureCard';
import { Header } from '@/components/ui/Header';
import { PhotoField } from '@/components/ui/PhotoField';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { ScrollScreen } from '@/components/ui/Screen';
import { FormSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { radii } from '@/constants/theme';
import { showFormError } from '@/lib/api/formErrors';
import type { ErrandOut } from '@/lib/api/generated';
import { submitReceiptMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useCaptainStateQuery } from '@/lib/captain/captainState';
import { useFormatter } from '@/lib/i18n/format';
import { usePhotoUploads } from '@/lib/media/usePhotoUploads';
import { goBack } from '@/lib/navigation';

export function ReceiptScreen() {
  const { t } = useTranslation();
  const query = useCaptainStateQuery();
  const job = query.data?.job;

  if (job?.errand) return <ReceiptForm orderId={job.id} errand={job.errand} />;
  if (query.data) return <Redirect href="/captain" />;
  return <PlaceholderScreen title={t('captain.receipt')} query={query} skeleton={<ReceiptSkeleton />} />;
}

function ReceiptSkeleton() {
  return (
    <>
      <Skeleton height={148} radius={radii.card} />
      <FormSkeleton hasPhoto fieldCount={1} />
    </>
  );
}

function ReceiptForm({ orderId, errand }: { orderId: string; errand: ErrandOut }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const form = useForm({ defaultValues: { amount: '' } });
  const { isDirty, isSubmitted } = form.formState;
  const uploads = usePhotoUploads('receipt', 1);
  const [imageId] = uploads.imageIds;
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty || uploads.items.length > 0);
  const submission = useApiMutation({
    ...submitReceiptMutation(),
    invalidates: ['captain'],
    onSuccess() {
      allowLeaving();
      goBack();
    },
    onError: (error) => showFormError(form, error),
  });
  const sendReceipt = form.handleSubmit(({ amount }) => {
    if (imageId) submission.mutate({ path: { order_id: orderId }, body: { image_id: imageId, amount } });
  });

  return (
    <ScrollScreen
      header={<Header title={t('captain.receipt')} />}
      footer={
        <SubmitButton
          title={t('captain.sendReceipt')}
          uploads={[uploads]}
          isLoading={submission.isPending}
          onPress={sendReceipt}
        />
      }
    >
      <FigureCard
        label={t('captain.spendingLimit')}
        figure={formatMoney(errand.spending_limit)}
        detail={t('captain.customerBudget', { budget: formatMoney(errand.budget_egp) })}
        illustration="receipt"
      />
      <PhotoField
        label={t('captain.receiptPhoto')}
        hint={t('captain.receiptPhotoHint')}
        error={isSubmitted && uploads.items.length === 0 ? t('captain.receiptPhotoMissing') : undefined}
        uploads={uploads}
      />
      <FormField
        control={form.control}
        name="amount"
        label={t('captain.receiptAmount')}
        hint={t('captain.receiptAmountHint')}
        suffix={t('units.currency')}
        keyboardType="decimal-pad"
        isRequired
      />
      {discardSheet}
    </ScrollScreen>
  );
}
