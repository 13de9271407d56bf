import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/lib/api/connectivity';
import { deleteAccount, type DeletionCheck } from '@/lib/api/generated';
import { invalidateTopics } from '@/lib/api/queryClient';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useFormatter } from '@/lib/i18n/format';
import { endSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

export function DeleteAccountButton({ check }: { check: DeletionCheck }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const confirmation = useDisclosure();
  const deletion = useApiMutation({
    async mutationFn() {
      await deleteAccount();
      await endSession();
      showToast(t('privacy.deleted'));
    },
    onSettled(_, error) {
      confirmation.close();
      // A refusal has new blockers to show. After a success there is no account to refetch.
      if (error) void invalidateTopics(['account']);
    },
  });
  return (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('privacy.offline')} />}
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('privacy.delete')}
        isDisabled={!isOnline || check.blockers.length > 0}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        title={t('privacy.confirmTitle')}
        message={t('privacy.confirmMessage')}
        confirmTitle={t('privacy.confirm')}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
      >
        {Number(check.wallet_balance) > 0 && (
          <Notice icon="wallet" message={t('privacy.confirmWallet', { amount: formatMoney(check.wallet_balance) })} />
        )}
      </ConfirmSheet>
    </>
  );
}
