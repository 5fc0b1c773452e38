import type { SearchScope } from '@lichthof/domain/search/search';
import type { ListingSelection } from '@/components/search/listingSelection';
import type { Routes } from './routeTypes';

export interface SearchParams {
  /** `query` and `selection` repeat a saved search. */
  Search: { scope: SearchScope; query?: string; selection?: ListingSelection };
}

export const SEARCH_ROUTES: Routes<SearchParams> = {
  Search: { getComponent: () => require('@/screens/search/SearchScreen').SearchScreen, options: { animation: 'fade' } },
};
