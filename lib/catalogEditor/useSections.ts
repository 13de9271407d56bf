import { useQuery } from '@tanstack/react-query';

import { listStaffSectionsOptions } from '@/lib/api/queries';
import { useVendorPath } from '@/lib/vendorSettings/useVendorSettings';

/** An import can create thousands of sections. Lists that are not virtualized show this many. */
export const MAX_SHOWN_SECTION_COUNT = 40;

export function useSections() {
  return useQuery(listStaffSectionsOptions({ path: useVendorPath() }));
}
