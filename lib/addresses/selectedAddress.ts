import { useQuery } from '@tanstack/react-query';

import type { AddressOut } from '@/lib/api/generated';
import { listAddressesOptions } from '@/lib/api/queries';
import { createAccountStore } from '@/lib/session/accountStorage';

const useSelectedAddressStore = createAccountStore<{ addressId: string | null }>('selectedAddress', {
  addressId: null,
});

export function selectAddress(addressId: string): void {
  useSelectedAddressStore.setState({ addressId });
}

export function useAddressesQuery() {
  return useQuery(listAddressesOptions());
}

/** The delivery address: the one that the user chose, else the first saved one. */
export function useSelectedAddress(): AddressOut | undefined {
  const addressId = useSelectedAddressStore((state) => state.addressId);
  const addresses = useAddressesQuery().data;
  return addresses?.find((address) => address.id === addressId) ?? addresses?.[0];
}
