import { useTranslation } from 'react-i18next';

import type { ActiveJob, StopArea } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

type JobSource = Pick<ActiveJob, 'type' | 'vendor'>;

export function useJobLabels() {
  const { t } = useTranslation();
  const { pickName, pickText } = useFormatter();

  return {
    /** Returns the vendor's name, "Parcel" or "Errand". */
    getJobName({ type, vendor }: JobSource): string {
      return vendor ? pickName(vendor) : t(type === 'parcel' ? 'captain.parcel' : 'captain.errand');
    },
    getDistrict: (stop: StopArea | null) => (stop ? pickText(stop.district_ar, stop.district_en) : ''),
  };
}
