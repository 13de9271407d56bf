import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useVendorPath } from '@/lib/account/staffVendor';
import { declinePrescriptionRequest, withdrawPrescriptionOffer } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';

const ACTIONS = { decline: declinePrescriptionRequest, withdraw: withdrawPrescriptionOffer };

/** Declines the request or withdraws the offer, after a confirmation. */
export function RefusalButton({ action, requestId }: { action: keyof typeof ACTIONS; requestId: string }) {
  const { t } = useTranslation();

  const path = { ...useVendorPath(), request_id: requestId };
  const refusal = useApiMutation({ mutationFn: () => ACTIONS[action]({ path }), invalidates: ['prescriptions'] });
  return (
    <ConfirmButton
      title={t(`pharmacyStaff.${action}.button`)}
      sheetTitle={t(`pharmacyStaff.${action}.title`)}
      message={t(`pharmacyStaff.${action}.message`)}
      isLoading={refusal.isPending}
      onConfirm={() => refusal.mutate()}
    />
  );
}
