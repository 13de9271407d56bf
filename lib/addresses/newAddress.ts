import { router } from 'expo-router';

import type { AddressOut } from '@/lib/api/generated';

type AddressListener = (address: AddressOut) => void;

// Each opening replaces the listener, so a caller whose screen was dismissed unsaved receives no later address.
let pendingListener: AddressListener | undefined;

/** `onAdded` receives the address that is saved on the screen. */
export function openNewAddressScreen(onAdded?: AddressListener): void {
  pendingListener = onAdded;
  router.push('/addresses/edit');
}

export function reportNewAddress(address: AddressOut): void {
  pendingListener?.(address);
  pendingListener = undefined;
}
