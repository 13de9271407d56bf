import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import type { Topic } from '@/lib/api/generated';
import {
  getProfileOptions,
  listBookingsInfiniteQueryKey,
  listOrdersInfiniteQueryKey,
  listOwnListingsInfiniteQueryKey,
  listProductsInfiniteQueryKey,
  listVendorsInfiniteQueryKey,
  listWalletTransactionsInfiniteQueryKey,
} from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';
import { restoreQueryCache } from '@/lib/api/queryPersistence';
import { createProfile, TOKENS } from '@/tests/support/factories';
import { mockApi, TIMEOUT_FAILURE } from '@/tests/support/mockApi';
import { startTestApp } from '@/tests/support/startTestApp';

const SAVE_TIMEOUT_MS = 15_000;

function buildKey(topic: Topic, id: string) {
  return [{ _id: id, tags: [topic] }];
}

/** Resolves to the topic's storage row once it contains `text`. */
async function waitForSave(topic: Topic, text: string): Promise<string> {
  return await waitFor(
    async () => {
      const row = (await AsyncStorage.getItem(`account:queries:${topic}`)) ?? '';
      expect(row.includes(text)).toBe(true);
      return row;
    },
    { timeout: SAVE_TIMEOUT_MS },
  );
}

async function restartCache(userId = TOKENS.user_id) {
  queryClient.clear();
  await restoreQueryCache(userId);
}

/** Caches 6 MB of catalog queries, of which `catalog-99` is the newest. */
function cacheLargeCatalogs() {
  for (let index = 0; index < 100; index++) {
    queryClient.setQueryData(buildKey('catalog', `catalog-${index}`), 'ش'.repeat(30_000), { updatedAt: index + 1 });
  }
  return waitForSave('catalog', 'catalog-99');
}

beforeEach(() => startTestApp());

test.each<[Topic, QueryKey]>([
  ['vendors', listVendorsInfiniteQueryKey({ query: { category: 'food', lat: 30, lng: 31 } })],
  ['catalog', listProductsInfiniteQueryKey({ path: { vendor_id: 'vendor-1' } })],
  ['orders', listOrdersInfiniteQueryKey()],
  ['wallet', listWalletTransactionsInfiniteQueryKey()],
  ['bookings', listBookingsInfiniteQueryKey()],
  ['listings', listOwnListingsInfiniteQueryKey()],
])('the %s list survives a restart', async (topic, queryKey) => {
  const list = { pages: [{ items: ['item-1'], next_cursor: null }], pageParams: [''] };
  queryClient.setQueryData(queryKey, list);
  await waitForSave(topic, 'item-1');

  await restartCache();

  expect(queryClient.getQueryData(queryKey)).toEqual(list);
});

test('another account restores nothing', async () => {
  queryClient.setQueryData(buildKey('orders', 'query-1'), ['value']);
  await waitForSave('orders', 'query-1');

  await restartCache('user-2');

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('large catalogs stay under the 2 MB row limit', async () => {
  const row = await cacheLargeCatalogs();

  expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
});

test('large catalogs evict older catalogs and no orders', async () => {
  queryClient.setQueryData(buildKey('orders', 'query-1'), ['value'], { updatedAt: 1 });
  await waitForSave('orders', 'query-1');
  await cacheLargeCatalogs();

  await restartCache();

  expect(queryClient.getQueryData(buildKey('catalog', 'catalog-0'))).toBeUndefined();
  expect(queryClient.getQueryData(buildKey('orders', 'query-1'))).toEqual(['value']);
});

test('a long list keeps its first four pages', async () => {
  const pages = [1, 2, 3, 4, 5, 6];
  queryClient.setQueryData(buildKey('catalog', 'query-1'), { pages, pageParams: pages });
  await waitForSave('catalog', 'query-1');

  await restartCache();

  const expected = { pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] };
  expect(queryClient.getQueryData(buildKey('catalog', 'query-1'))).toEqual(expected);
});

test('a failed refetch does not put the access token in storage', async () => {
  queryClient.setQueryData(getProfileOptions().queryKey, createProfile());
  mockApi({ 'GET /me': TIMEOUT_FAILURE });
  await expect(queryClient.fetchQuery({ ...getProfileOptions(), staleTime: 0 })).rejects.toThrow();

  queryClient.setQueryData(buildKey('account', 'query-1'), ['value']);

  expect(await waitForSave('account', 'query-1')).not.toContain(TOKENS.access_token);
});
