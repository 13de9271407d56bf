import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentVendor } from '@/lib/account/staffVendor';
import { declinePrescriptionRequest, withdrawPrescriptionOffer } from '@/lib/api/generated';
import { useApiMutation } from '@/lib/api/useApiMutation';

const ACTIONS = { decline: declinePrescriptionRequest, withdraw: withdrawPrescriptionOffer };

/** Declines the request or withdraws the offer, after a confirmation. */
export function RefusalButton({ action, requestId }: { action: keyof typeof ACTIONS; requestId: string }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const path = { vendor_id: useCurrentVendor().id, request_id: requestId };
  const refusal = useApiMutation({
    mutationFn: () => ACTIONS[action]({ path }),
    invalidates: ['prescriptions'],
    onMutate: sheet.close,
  });
  const title = t(`pharmacy.staff.${action}.button`);
  return (
    <>
      <Button variant="dangerText" title={title} isLoading={refusal.isPending} onPress={sheet.open} />
      <ConfirmSheet
        title={t(`pharmacy.staff.${action}.title`)}
        message={t(`pharmacy.staff.${action}.message`)}
        confirmTitle={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={() => refusal.mutate()}
      />
    </>
  );
}
