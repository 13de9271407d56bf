import { useQuery } from '@tanstack/react-query';

import { useProfile } from '@/lib/account/profile';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { getVendorSettingsOptions } from '@/lib/api/queries';

/** The `path` of a request under `/staff/vendors/{vendor_id}`. */
export function useVendorPath(): { vendor_id: string } {
  return { vendor_id: useCurrentVendor().id };
}

export function useVendorSettings() {
  return useQuery(getVendorSettingsOptions({ path: useVendorPath() }));
}

export function useIsOwner(): boolean {
  return useCurrentVendor().owner_id === useProfile()?.id;
}
