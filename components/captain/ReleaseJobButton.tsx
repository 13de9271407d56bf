import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { releaseJobMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';

import { MapPill } from './MapOverlay';

export function ReleaseJobButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();

  const sheet = useDisclosure();
  const release = useApiMutation({ ...releaseJobMutation(), invalidates: ['captain'] });

  return (
    <>
      <MapPill onPress={sheet.open}>
        <Icon name="close-circle" color="danger" />
        <Text weight="bold">{t('captain.release')}</Text>
      </MapPill>
      <ConfirmSheet
        title={t('captain.releaseTitle')}
        message={t('captain.releaseMessage')}
        confirmTitle={t('captain.releaseConfirm')}
        isOpen={sheet.isOpen}
        isLoading={release.isPending}
        onClose={sheet.close}
        onConfirm={() => release.mutate({ path: { order_id: orderId } })}
      />
    </>
  );
}
