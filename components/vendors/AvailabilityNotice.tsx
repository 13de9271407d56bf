import { useTranslation } from 'react-i18next';

import { AddressSheet } from '@/components/addresses/AddressSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDisclosure } from '@/hooks/useDisclosure';
import { selectAddress, useSelectedAddress } from '@/lib/addresses/selectedAddress';
import type { VendorOut } from '@/lib/api/generated';

/** Says why the vendor cannot deliver to the selected address right now, if so. */
export function AvailabilityNotice({ vendor }: { vendor: VendorOut }) {
  const { t } = useTranslation();
  const address = useSelectedAddress();
  const addressSheet = useDisclosure();
  const isOutOfRange = address !== undefined && vendor.delivery === null;
  const closedMessage = vendor.is_paused ? t('vendors.status.pausedNotice') : t('vendors.status.closedNotice');
  return (
    <>
      {isOutOfRange && (
        <Notice tone="danger" icon="location" message={t('vendors.status.outOfRangeNotice')}>
          <Button isCompact variant="secondary" title={t('vendors.status.changeAddress')} onPress={addressSheet.open} />
        </Notice>
      )}
      {!isOutOfRange && !vendor.is_open && <Notice icon="time" message={closedMessage} />}
      <AddressSheet
        isOpen={addressSheet.isOpen}
        onClose={addressSheet.close}
        selectedId={address?.id}
        onSelect={({ id }) => selectAddress(id)}
      />
    </>
  );
}
