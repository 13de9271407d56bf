import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { releaseJobMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function ReleaseJobButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();

  const release = useApiMutation({ ...releaseJobMutation(), invalidates: ['captain'] });

  return (
    <ConfirmButton
      isCompact
      title={t('captain.release')}
      sheetTitle={t('captain.releaseTitle')}
      message={t('captain.releaseMessage')}
      confirmTitle={t('captain.releaseConfirm')}
      isLoading={release.isPending}
      onConfirm={() => release.mutate({ path: { order_id: orderId } })}
    />
  );
}
