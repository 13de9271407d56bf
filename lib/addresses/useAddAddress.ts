import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { AddressOut } from '@/lib/api/generated';

import { useAddressesQuery } from './selectedAddress';

/** Returns a function that opens the new-address screen. `onAdded` receives the address that is saved there. */
export function useAddAddress(onAdded: (address: AddressOut) => void): () => void {
  const addresses = useAddressesQuery().data;
  const previousIdsRef = useRef<string[]>(undefined);
  const reportAddress = useEffectEvent(onAdded);

  useEffect(() => {
    const previousIds = previousIdsRef.current;
    const newAddress = previousIds && addresses?.find(({ id }) => !previousIds.includes(id));
    if (!newAddress) return;
    previousIdsRef.current = undefined;
    reportAddress(newAddress);
  }, [addresses]);

  return () => {
    previousIdsRef.current = addresses?.map(({ id }) => id);
    router.push('/addresses/edit');
  };
}
