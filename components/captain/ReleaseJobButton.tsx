import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { releaseJobMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

export function ReleaseJobButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const release = useApiMutation({ ...releaseJobMutation(), invalidates: ['captain'] });

  return (
    <>
      <Button isCompact variant="dangerText" title={t('captain.release')} onPress={confirmation.open} />
      <ConfirmSheet
        title={t('captain.releaseTitle')}
        message={t('captain.releaseMessage')}
        confirmTitle={t('captain.releaseConfirm')}
        isOpen={confirmation.isOpen}
        isLoading={release.isPending}
        onClose={confirmation.close}
        onConfirm={() => release.mutate({ path: { order_id: orderId } })}
      />
    </>
  );
}
