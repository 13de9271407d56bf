import { create } from 'zustand';

import type { TokenPair } from '@/lib/api/generated';

type SessionState = { isRestored: boolean; tokens: TokenPair | null };

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, tokens: null }));

export function getTokens(): TokenPair | null {
  return useSessionStore.getState().tokens;
}

export function waitForSessionRestore(): Promise<void> {
  return new Promise((resolve) => {
    if (useSessionStore.getState().isRestored) return resolve();
    const unsubscribe = useSessionStore.subscribe(({ isRestored }) => {
      if (!isRestored) return;
      unsubscribe();
      resolve();
    });
  });
}

/** For state that is held in memory only. `createAccountStore` resets persisted state by itself. */
export function onSignOut(listener: () => void): void {
  useSessionStore.subscribe(({ tokens }, previous) => {
    if (previous.tokens && !tokens) listener();
  });
}
