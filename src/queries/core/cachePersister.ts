import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { DAY_MS } from '@lichthof/domain/core/time';

// At most 1.2 MB in UTF-8. Android allows 2 MB per value, and 6 MB for the cache and the stores together.
const CACHE_MAX_LENGTH = 400_000;
export const CACHE_MAX_AGE_MS = 30 * DAY_MS;

/** Reduces a paged or live list to its first page. */
function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null) return data;
  if ('pages' in data && Array.isArray(data.pages)) return { pages: data.pages.slice(0, 1), pageParams: [null] };
  if ('items' in data && Array.isArray(data.items)) return { ...data, items: data.items.slice(0, PAGE_SIZE) };
  return data;
}

/** Serializes the most recently updated queries that fit into `CACHE_MAX_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  // The library's `maxAge` applies to the whole cache, whose timestamp every write renews.
  const newestFirst = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt <= CACHE_MAX_AGE_MS)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries = [];
  let remainingLength = CACHE_MAX_LENGTH;
  for (const query of newestFirst) {
    // A restored query is shown at once and then refetched.
    const state = {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: 'success',
      error: null,
      isInvalidated: true,
    };
    const storedQuery = { ...query, state };
    const { length } = JSON.stringify(storedQuery);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(storedQuery);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const cachePersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'lichthof.queryCache',
  serialize: serializeCache,
});
