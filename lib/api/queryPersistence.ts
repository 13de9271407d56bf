import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { accountStorage } from '@/lib/session/accountStorage';

import type { Topic } from './generated';
import { CACHE_LIFETIME_MS, hasTopic, queryClient } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

/**
 * Each topic is one storage row of at most this many characters, so no topic can evict another. Android's AsyncStorage
 * holds 6 MB and cannot read a row over 2 MB; a character takes up to 3 bytes.
 */
const MAX_LENGTHS = {
  account: 20_000,
  addresses: 50_000,
  bookings: 100_000,
  captain: 100_000,
  catalog: 600_000,
  listings: 200_000,
  notifications: 100_000,
  orders: 300_000,
  points: 50_000,
  vendors: 300_000,
  wallet: 50_000,
} satisfies Partial<Record<Topic, number>>;
const MAX_PAGE_COUNT = 4;

const stores = Object.entries(MAX_LENGTHS).map(([topic, maxLength]) => ({
  topic: topic as Topic,
  persister: createAsyncStoragePersister({
    storage: accountStorage,
    key: `queries:${topic}`,
    serialize: (client) => serializeNewestQueries(client, maxLength),
  }),
}));

let unsubscribe: (() => void) | undefined;

function findStore(query: Query) {
  return stores.find(({ topic }) => hasTopic(query, [topic]));
}

/** Another version of the app may expect other response fields. */
function buildBuster(userId: string): string {
  return `${userId}:${Constants.expoConfig?.version}`;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function compactQuery(query: DehydratedQuery): DehydratedQuery {
  let { data } = query.state;
  if (isInfiniteData(data)) {
    data = { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
  }
  // A serialized axios error contains the request's Authorization header.
  return { ...query, state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null } };
}

function serializeNewestQueries(client: PersistedClient, maxLength: number): string {
  const candidates = client.clientState.queries.map(compactQuery);
  candidates.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: DehydratedQuery[] = [];
  let remainingLength = maxLength;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export async function restoreQueryCache(userId: string): Promise<void> {
  const options = { queryClient, buster: buildBuster(userId), maxAge: CACHE_LIFETIME_MS };
  // The library discards an unreadable row, and its queries fetch again.
  await Promise.allSettled(stores.map(({ persister }) => persistQueryClientRestore({ ...options, persister })));
}

/** Saves a topic whenever one of its queries receives data, at most once a second. */
export function startQueryPersistence(userId: string): void {
  unsubscribe?.();
  unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const store = event.type === 'updated' && event.action.type === 'success' && findStore(event.query);
    if (!store) return;
    void persistQueryClientSave({
      queryClient,
      persister: store.persister,
      buster: buildBuster(userId),
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => query.state.data !== undefined && findStore(query) === store,
      },
    });
  });
}

/** Also deletes the saved rows and cancels the pending saves. */
export function stopQueryPersistence(): void {
  unsubscribe?.();
  stores.forEach(({ persister }) => void persister.removeClient());
}
