import { revokeLogin, type TokenPair } from '@/lib/api/generated';
import { queryClient } from '@/lib/api/queryClient';
import { restoreQueryCache, startQueryPersistence, stopQueryPersistence } from '@/lib/api/queryPersistence';
import type { Services } from '@/lib/services';

import { clearAccountStorage } from './accountStorage';
import { restoreMode } from './mode';
import { getTokens, useSessionStore } from './sessionStore';

let services: Services;

/** Marks the session as restored once everything that the first screen needs, `prerequisite` included, is read. */
export async function restoreSession(appServices: Services, prerequisite: Promise<void>): Promise<void> {
  services = appServices;
  // The keychain rejects the read after a backup is restored to another phone; the user then signs in again.
  const storedTokens = await services.tokenStorage.read().catch(() => null);
  const tokens: TokenPair | null = storedTokens ? JSON.parse(storedTokens) : null;
  if (tokens) {
    await Promise.all([restoreQueryCache(tokens.user_id), restoreMode()]);
    startQueryPersistence(tokens.user_id);
    services.crashReporter.setUserId(tokens.user_id);
  }
  await prerequisite;
  useSessionStore.setState({ isRestored: true, tokens });
}

export async function saveTokens(tokens: TokenPair): Promise<void> {
  await services.tokenStorage.write(JSON.stringify(tokens));
  useSessionStore.setState({ tokens });
}

export async function startSession(tokens: TokenPair): Promise<void> {
  await clearAccountStorage();
  await saveTokens(tokens);
  startQueryPersistence(tokens.user_id);
  services.crashReporter.setUserId(tokens.user_id);
}

/** Removes everything of the account from this phone. */
export async function endSession(): Promise<void> {
  stopQueryPersistence();
  useSessionStore.setState({ tokens: null });
  queryClient.clear();
  services.crashReporter.setUserId(null);
  await Promise.all([services.tokenStorage.clear(), clearAccountStorage(), services.localNotifications.cancelAll()]);
}

export async function signOut(): Promise<void> {
  const tokens = getTokens();
  await endSession();
  // Offline, the login stays valid on the server, but no copy of its tokens remains.
  if (tokens) await revokeLogin({ body: { refresh_token: tokens.refresh_token }, throwOnError: false });
}
