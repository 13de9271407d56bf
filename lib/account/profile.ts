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

function findStaffVendor(profile: Profile | undefined, mode: Mode): VendorMembership | undefined {
  if (mode.role !== 'vendor') return undefined;
  return profile?.vendors.find((vendor) => vendor.id === mode.vendorId && vendor.status === 'approved');
}

/** The vendor that the user works for in the current mode. */
export function useStaffVendor(): VendorMembership | undefined {
  return findStaffVendor(useProfile(), useChosenMode());
}

export function canUseMode(profile: Profile | undefined, mode: Mode): boolean {
  return Boolean(mode.role === 'vendor' ? findStaffVendor(profile, mode) : profile?.roles.includes(mode.role));
}

export function useMode(): Mode {
  const mode = useChosenMode();
  return canUseMode(useProfile(), mode) ? mode : { role: 'customer' };
}
