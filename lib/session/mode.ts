import { createAccountStore } from './accountStorage';

export type Mode = { role: 'customer' } | { role: 'captain' } | { role: 'vendor'; vendorId: string };

const useModeStore = createAccountStore<{ mode: Mode }>('mode', { mode: { role: 'customer' } });

export async function restoreMode(): Promise<void> {
  await useModeStore.persist.rehydrate();
}

export function isSameMode(first: Mode, second: Mode): boolean {
  if (first.role === 'vendor' && second.role === 'vendor') return first.vendorId === second.vendorId;
  return first.role === second.role;
}

export function setMode(mode: Mode): void {
  useModeStore.setState({ mode });
}

/** The mode that the user chose. `useMode` also checks that the account still has that role. */
export function useChosenMode(): Mode {
  return useModeStore((state) => state.mode);
}
