import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/lib/account/profile';
import { useCurrentVendor, useVendorPath } from '@/lib/account/staffVendor';
import { getVendorSettingsOptions } from '@/lib/api/queries';

export function useVendorSettings() {
  return useQuery(getVendorSettingsOptions({ path: useVendorPath() }));
}

export function useIsOwner(): boolean {
  return useCurrentVendor().owner_id === useProfile()?.id;
}
