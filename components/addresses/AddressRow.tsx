import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAddressFormatter } from '@/lib/addresses/format';
import { useLabelTranslator } from '@/lib/addresses/labels';
import { selectAddress } from '@/lib/addresses/selectedAddress';
import type { AddressOut } from '@/lib/api/generated';

import { AddressSheet } from './AddressSheet';

type AddressRowProps = {
  address: AddressOut | undefined;
  /** By default, the chosen address becomes the selected delivery address. */
  onSelect?(address: AddressOut): void;
  /** The title of the sheet, and of the row while it has no address. */
  title?: string;
};

/** Shows an address, and opens the sheet that changes it. */
export function AddressRow({ address, onSelect = ({ id }) => selectAddress(id), title }: AddressRowProps) {
  const { t } = useTranslation();
  const { formatAddressDetails } = useAddressFormatter();
  const translateLabel = useLabelTranslator();
  const sheet = useDisclosure();
  return (
    <>
      <Row
        icon="location"
        title={address ? translateLabel(address.label) : (title ?? t('addresses.choose'))}
        subtitle={address && formatAddressDetails(address)}
        trailing={address && <Badge tone="brand" label={t('common.change')} />}
        onPress={sheet.open}
      />
      <AddressSheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        selectedId={address?.id}
        onSelect={onSelect}
      />
    </>
  );
}
