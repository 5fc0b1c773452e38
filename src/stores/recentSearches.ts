import { foldText } from '@lichthof/domain/core/folding';
import { normalizeLine } from '@lichthof/domain/core/text';
import { getQueryTerms } from '@lichthof/domain/search/tokens';
import { createPersistedStore } from './createPersistedStore';

const RECENT_SEARCH_MAX_COUNT = 8;

/** Newest first. They never leave the phone. */
export const useRecentSearchesStore = createPersistedStore<{ queries: string[] }>('recentSearches', { queries: [] });

/** Replaces an earlier spelling of `typedQuery`, and ignores a query that can match nothing. */
export function addRecentSearch(typedQuery: string): void {
  const query = normalizeLine(typedQuery);
  if (getQueryTerms(query).length === 0) return;
  useRecentSearchesStore.setState(({ queries }) => ({
    queries: [query, ...queries.filter((other) => foldText(other) !== foldText(query))].slice(
      0,
      RECENT_SEARCH_MAX_COUNT,
    ),
  }));
}

export function removeRecentSearch(query: string): void {
  useRecentSearchesStore.setState(({ queries }) => ({ queries: queries.filter((other) => other !== query) }));
}

export function clearRecentSearches(): void {
  useRecentSearchesStore.setState({ queries: [] });
}
