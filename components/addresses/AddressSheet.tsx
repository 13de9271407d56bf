import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { ChoiceRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useAddressFormatter } from '@/lib/addresses/format';
import { openNewAddressScreen } from '@/lib/addresses/newAddress';
import { useAddressesQuery } from '@/lib/addresses/selectedAddress';
import type { AddressOut } from '@/lib/api/generated';

import { NoAddresses } from './NoAddresses';

type AddressSheetProps = {
  isOpen: boolean;
  onClose(): void;
  selectedId: string | null | undefined;
  /** Receives a chosen address, or one that was added from the sheet. The sheet calls `onClose` itself. */
  onSelect(address: AddressOut): void;
  title?: string;
};

export function AddressSheet({ isOpen, onClose, selectedId, onSelect, title }: AddressSheetProps) {
  const { t } = useTranslation();
  const { formatAddressDetails, formatAddressTitle } = useAddressFormatter();
  const addressesQuery = useAddressesQuery();

  return (
    <Sheet title={title ?? t('addresses.chooseTitle')} isOpen={isOpen} onClose={onClose}>
      <QueryContent query={addressesQuery} skeleton={<ListSkeleton rowCount={2} pictureSize={40} />}>
        {(addresses) => (
          <View className="gap-2">
            {addresses.length === 0 && <NoAddresses />}
            {addresses.map((address) => (
              <ChoiceRow
                key={address.id}
                icon="location"
                title={formatAddressTitle(address)}
                subtitle={formatAddressDetails(address)}
                isSelected={address.id === selectedId}
                onPress={() => {
                  onSelect(address);
                  onClose();
                }}
              />
            ))}
            <Button
              icon="add"
              title={t('addresses.add')}
              onPress={() => {
                onClose();
                openNewAddressScreen(onSelect);
              }}
            />
          </View>
        )}
      </QueryContent>
    </Sheet>
  );
}
