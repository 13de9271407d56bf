import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';

import { accountStorage } from '@/lib/session/accountStorage';

import type { Topic } from './generated';
import { CACHE_LIFETIME_MS, hasTopic, queryClient } from './queryClient';

const PERSISTED_TOPICS: Topic[] = [
  'account',
  'addresses',
  'captain',
  'catalog',
  'orders',
  'points',
  'vendors',
  'wallet',
];

const persister = createAsyncStoragePersister({ storage: accountStorage, key: 'queries' });

let unsubscribe: (() => void) | undefined;

function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && hasTopic(query, PERSISTED_TOPICS);
}

export async function restoreQueryCache(userId: string): Promise<void> {
  // An unreadable cache is discarded by the library, and the queries fetch again.
  await persistQueryClientRestore({ queryClient, persister, buster: userId, maxAge: CACHE_LIFETIME_MS }).catch(
    () => undefined,
  );
}

export function startQueryPersistence(userId: string): void {
  stopQueryPersistence();
  unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: userId,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
}

export function stopQueryPersistence(): void {
  unsubscribe?.();
}
