import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps the value well below Android's 2 MB row limit.
export const CACHE_MAX_LENGTH = 400_000;

/** Reduces a paged or live list to its first page. */
function keepFirstPage(data: unknown): unknown {
  if (typeof data !== 'object' || data === null) return data;
  if ('pages' in data && Array.isArray(data.pages)) return { pages: data.pages.slice(0, 1), pageParams: [null] };
  if ('items' in data && Array.isArray(data.items)) return { ...data, items: data.items.slice(0, PAGE_SIZE) };
  return data;
}

/** Serializes the most recently updated queries that fit into `CACHE_MAX_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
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
