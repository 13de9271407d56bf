import { useTranslation } from 'react-i18next';

import { Countdown } from '@/components/pharmacy/Countdown';
import { SubjectCard } from '@/components/pharmacy/SubjectCard';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import type { StaffPrescriptionRequest } from '@/lib/api/generated';
import { useFormatter } from '@/lib/i18n/format';

export function RequestOverview({ request }: { request: StaffPrescriptionRequest }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatDistance, pickText } = useFormatter();
  const requestPath = `/staff/vendors/${useCurrentVendor().id}/prescription-requests/${request.id}`;
  const district = pickText(request.district_ar, request.district_en) || t('pharmacyStaff.nearby');
  return (
    <>
      <SummaryCard
        illustration="memo"
        title={`${district} · ${formatDistance(request.distance_km)}`}
        subtitle={formatDayAndTime(request.created_at)}
      >
        {(request.status === 'new' || request.status === 'offered') && <Countdown deadline={request.expires_at} />}
      </SummaryCard>
      <SubjectCard subject={request.subject} buildImagePath={(imageId) => `${requestPath}/images/${imageId}`} />
    </>
  );
}
