import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/hooks/usePermission';
import { translateError } from '@/lib/api/errors';
import { goOffline, goOnline } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useServices } from '@/lib/services';
import { showToast } from '@/lib/toast';

import { startLocationSharing } from './locationSharing';

export type OnlineToggle = ReturnType<typeof useOnlineToggle>;

export function useOnlineToggle() {
  const { t } = useTranslation();
  const { location, captainLocation } = useServices();
  const { status, requestPermission } = usePermission(location.permission);

  const change = useApiMutation({
    async mutationFn(isOnline: boolean) {
      if (!isOnline) await goOffline();
      else if (await requestPermission()) await goOnline({ body: await location.getCurrentPosition() });
    },
    invalidates: ['captain'],
    onError: (error) => showToast(isAxiosError(error) ? translateError(error) : t('captain.noPosition'), 'danger'),
  });

  async function resumeSharing(): Promise<void> {
    if (await requestPermission()) await startLocationSharing(captainLocation);
  }

  return {
    isPermissionDenied: status === 'denied',
    isPending: change.isPending,
    setOnline: (isOnline: boolean) => change.mutate(isOnline),
    resumeSharing,
  };
}
