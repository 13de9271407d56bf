import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row, RowGroup } from '@/components/ui/Row';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSignOut } from '@/lib/account/useSignOut';

export function SignOutRows({ isCaptain }: { isCaptain: boolean }) {
  const { t } = useTranslation();
  const confirmation = useDisclosure();
  const signOut = useSignOut({ isCaptain });
  return (
    <RowGroup>
      <Row icon="log-out-outline" tone="neutral" title={t('account.signOut')} onPress={confirmation.open} />
      <Row
        icon="trash-outline"
        tone="danger"
        title={t('account.deleteAccount')}
        onPress={() => router.push('/settings/delete-account')}
      />
      <ConfirmSheet
        title={t('account.signOutTitle')}
        message={t(isCaptain ? 'account.captainSignOutMessage' : 'account.signOutMessage')}
        confirmTitle={t('account.signOut')}
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </RowGroup>
  );
}
