import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useLocationSharing } from '@/lib/captain/locationSharing';
import type { OnlineToggle } from '@/lib/captain/useOnlineToggle';

/** Explains why positions cannot be sent. Renders nothing while they can. */
export function LocationNotice({ isOnline, toggle }: { isOnline: boolean; toggle: OnlineToggle }) {
  const { t } = useTranslation();
  const isInterrupted = useLocationSharing((sharing) => sharing.isInterrupted);

  if (toggle.isPermissionDenied) return <PermissionNotice message={t('captain.locationDenied')} />;
  if (!isOnline || !isInterrupted) return null;
  return (
    <Notice tone="danger" icon="location" message={t('captain.locationInterrupted')}>
      <Button isCompact variant="secondary" title={t('common.retry')} onPress={toggle.resumeSharing} />
    </Notice>
  );
}
