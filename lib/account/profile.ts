import { useQuery } from '@tanstack/react-query';

import type { Profile, VendorMembership } from '@/lib/api/generated';
import { getProfileOptions } from '@/lib/api/queries';
import { type Mode, useChosenMode } from '@/lib/session/mode';
import { useSessionStore } from '@/lib/session/sessionStore';

export function useProfileQuery() {
  const isSignedIn = useSessionStore((state) => state.tokens !== null);
  return useQuery({ ...getProfileOptions(), enabled: isSignedIn });
}

/** Undefined only for a moment during sign-out: the signed-in screens mount after the profile has loaded. */
export function useProfile(): Profile | undefined {
  return useProfileQuery().data;
}

/** The vendor that the user works for in the current mode. */
export function useStaffVendor(): VendorMembership | undefined {
  const mode = useChosenMode();
  const vendors = useProfile()?.vendors;
  if (mode.role !== 'vendor') return undefined;
  return vendors?.find((vendor) => vendor.id === mode.vendorId && vendor.status === 'approved');
}

export function useMode(): Mode {
  const mode = useChosenMode();
  const profile = useProfile();
  const staffVendor = useStaffVendor();
  const isAllowed = mode.role === 'vendor' ? staffVendor : profile?.roles.includes(mode.role);
  return isAllowed ? mode : { role: 'customer' };
}
