import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PhotoViewer } from '@/components/ui/PhotoViewer';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import type { VendorOrderOut } from '@/lib/api/generated';

export function PrescriptionPages({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { vendor_id } = useVendorPath();
  const viewer = useDisclosure();
  const paths = order.prescription_image_ids.map((id) => `/staff/vendors/${vendor_id}/orders/${order.id}/images/${id}`);
  if (paths.length === 0) return null;
  return (
    <>
      <Button
        isCompact
        variant="subtle"
        icon="document-text"
        title={t('incoming.viewPrescription')}
        onPress={viewer.open}
      />
      {viewer.isOpen && <PhotoViewer paths={paths} onClose={viewer.close} />}
    </>
  );
}
