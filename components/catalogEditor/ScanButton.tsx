import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BarcodeScanner } from '@/components/camera/BarcodeScanner';
import { IconButton } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useVendorPath } from '@/lib/account/staffVendor';
import { getErrorCode, translateError } from '@/lib/api/errors';
import { matchStaffBarcode, type StaffBarcodeMatch } from '@/lib/api/generated';

const VIEWFINDER_HEIGHT = 260;

/** Opens the scanner, and reports the normalized barcode with the vendor's product that has it. */
export function ScanButton({ onMatch }: { onMatch(match: StaffBarcodeMatch): void }) {
  const { t } = useTranslation();
  const path = useVendorPath();
  const sheet = useDisclosure();
  const lookup = useMutation({
    mutationFn: (barcode: string) => matchStaffBarcode({ path, query: { barcode } }),
    onSuccess({ data }) {
      sheet.close();
      onMatch(data);
    },
  });
  const errorMessage =
    getErrorCode(lookup.error) === 'invalid_input' ? t('fieldErrors.invalid_barcode') : translateError(lookup.error, t);

  return (
    <>
      <IconButton
        icon="barcode-outline"
        variant="dark"
        label={t('catalogEditor.scan')}
        onPress={() => {
          lookup.reset();
          sheet.open();
        }}
      />
      <Sheet title={t('catalogEditor.scan')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <BarcodeScanner
          viewfinderHeight={VIEWFINDER_HEIGHT}
          isLoading={lookup.isPending || !sheet.isOpen}
          error={lookup.isError ? errorMessage : undefined}
          onScan={lookup.mutate}
        />
      </Sheet>
    </>
  );
}
