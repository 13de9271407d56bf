import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PrivateImage } from '@/components/ui/PrivateImage';
import { Sheet } from '@/components/ui/Sheet';
import { colors, radii } from '@/constants/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { VendorOrderOut } from '@/lib/api/generated';
import { useVendorPath } from '@/lib/vendorSettings/useVendorSettings';

export function PrescriptionPages({ order }: { order: VendorOrderOut }) {
  const { t } = useTranslation();
  const { vendor_id } = useVendorPath();
  const sheet = useDisclosure();
  if (order.prescription_image_ids.length === 0) return null;
  return (
    <>
      <Button
        isCompact
        variant="subtle"
        icon="document-text"
        title={t('incoming.viewPrescription')}
        onPress={sheet.open}
      />
      <Sheet title={t('checkout.prescription')} isOpen={sheet.isOpen} onClose={sheet.close}>
        {order.prescription_image_ids.map((imageId, index) => (
          <PrivateImage
            key={imageId}
            accessible
            accessibilityLabel={t('incoming.prescriptionPage', { number: index + 1 })}
            path={`/staff/vendors/${vendor_id}/orders/${order.id}/images/${imageId}`}
            contentFit="contain"
            style={{ width: '100%', aspectRatio: 3 / 4, borderRadius: radii.row, backgroundColor: colors.surface }}
          />
        ))}
      </Sheet>
    </>
  );
}
