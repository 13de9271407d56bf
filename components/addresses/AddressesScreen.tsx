import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollScreen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { openNewAddressScreen } from '@/lib/addresses/newAddress';
import { useAddressesQuery, useSelectedAddress } from '@/lib/addresses/selectedAddress';

import { AddressCard } from './AddressCard';
import { NoAddresses } from './NoAddresses';

export function AddressesScreen() {
  const { t } = useTranslation();
  const addressesQuery = useAddressesQuery();
  const selectedId = useSelectedAddress()?.id;
  return (
    <ScrollScreen
      header={<Header title={t('addresses.title')} />}
      footer={
        addressesQuery.data && <Button icon="add" title={t('addresses.add')} onPress={() => openNewAddressScreen()} />
      }
      onRefresh={addressesQuery.refetch}
    >
      <QueryContent query={addressesQuery} skeleton={<ListSkeleton rowCount={3} pictureSize={56} />}>
        {(addresses) =>
          addresses.length === 0 ? (
            <NoAddresses />
          ) : (
            addresses.map((address) => (
              <AddressCard key={address.id} address={address} isSelected={address.id === selectedId} />
            ))
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
