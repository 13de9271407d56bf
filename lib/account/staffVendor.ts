import { createContext, use } from 'react';

import type { VendorMembership } from '@/lib/api/generated';

export const StaffVendorContext = createContext<VendorMembership | null>(null);

/** The vendor of the screens under `/staff`. */
export function useCurrentVendor(): VendorMembership {
  const vendor = use(StaffVendorContext);
  if (!vendor) throw new Error('useCurrentVendor must be called in a screen under /staff');
  return vendor;
}

/** The `path` of a request under `/staff/vendors/{vendor_id}`. */
export function useVendorPath(): { vendor_id: string } {
  return { vendor_id: useCurrentVendor().id };
}
