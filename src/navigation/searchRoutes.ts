import type { SearchScope } from '@lichthof/domain/search/search';
import type { Routes } from './routeTypes';

export interface SearchParams {
  Search: { scope: SearchScope };
}

export const SEARCH_ROUTES: Routes<SearchParams> = {
  Search: { getComponent: () => require('@/screens/search/SearchScreen').SearchScreen, options: { animation: 'fade' } },
};
