import { useQuery } from '@tanstack/react-query';

import { useVendorPath } from '@/lib/account/staffVendor';
import { getAgendaOverviewOptions, listMedicalServicesOptions } from '@/lib/api/queries';
import { POLL_INTERVAL_MS } from '@/lib/api/queryClient';

export function useAgendaOverviewQuery(isEnabled = true) {
  const path = useVendorPath();
  return useQuery({ ...getAgendaOverviewOptions({ path }), refetchInterval: POLL_INTERVAL_MS, enabled: isEnabled });
}

export function useMedicalServicesQuery() {
  return useQuery(listMedicalServicesOptions({ path: useVendorPath() }));
}
