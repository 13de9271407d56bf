import { useQuery } from '@tanstack/react-query';

import { listStaffSectionsOptions } from '@/lib/api/queries';
import { useVendorPath } from '@/lib/vendorSettings/useVendorSettings';

export function useSections() {
  return useQuery(listStaffSectionsOptions({ path: useVendorPath() }));
}
