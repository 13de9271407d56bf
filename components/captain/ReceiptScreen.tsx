import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Illustration } from '@/components/ui/Illustration';
import { PhotoField } from '@/components/ui/PhotoField';
import { QueryPlaceholder } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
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
  return (
    <ScrollScreen header={<Header title={t('captain.receipt')} />}>
      <QueryPlaceholder query={query} />
    </ScrollScreen>
  );
}

function ReceiptForm({ orderId, errand }: { orderId: string; errand: ErrandOut }) {
  const { t } = useTranslation();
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
        <Button
          title={t(uploads.isComplete ? 'captain.sendReceipt' : 'captain.awaitingUpload')}
          isDisabled={!uploads.isComplete}
          isLoading={submission.isPending}
          onPress={sendReceipt}
        />
      }
    >
      <SpendingLimitCard errand={errand} />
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

function SpendingLimitCard({ errand }: { errand: ErrandOut }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Card isDark className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text color="muted-on-dark">{t('captain.spendingLimit')}</Text>
        <Text variant="figure" color="brand">
          {formatMoney(errand.spending_limit)}
        </Text>
        <Text color="surface">{t('captain.customerBudget', { budget: formatMoney(errand.budget_egp) })}</Text>
      </View>
      <Illustration name="receipt" size={72} />
    </Card>
  );
}
