import { useQuery } from '@tanstack/react-query';

import { useVendorPath } from '@/lib/account/staffVendor';
import { listStaffSectionsOptions } from '@/lib/api/queries';

/** An import can create thousands of sections. Lists that are not virtualized show this many. */
export const MAX_SHOWN_SECTION_COUNT = 40;

export function useSections() {
  return useQuery(listStaffSectionsOptions({ path: useVendorPath() }));
}
