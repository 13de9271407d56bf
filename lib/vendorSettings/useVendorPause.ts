import { useTranslation } from 'react-i18next';

import type { VendorSettings } from '@/lib/api/generated';
import { setVendorPauseMutation } from '@/lib/api/queries';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { hasDelivery } from '@/lib/vendors/categories';

export function useVendorPause(vendor: Pick<VendorSettings, 'id' | 'category' | 'is_paused'>) {
  const { t } = useTranslation();
  const update = useApiMutation({ ...setVendorPauseMutation(), invalidates: ['vendors'] });
  const isPaused = update.isPending ? update.variables.body.is_paused : vendor.is_paused;
  const subject = hasDelivery(vendor.category) ? 'orders' : 'bookings';

  return {
    label: t(`vendorSettings.pause.${subject}.title`),
    description: t(`vendorSettings.pause.${subject}.${isPaused ? 'paused' : 'active'}`),
    isPaused,
    isPending: update.isPending,
    togglePause: () => update.mutate({ path: { vendor_id: vendor.id }, body: { is_paused: !isPaused } }),
  };
}
