import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { isSortApplicable, type MarketFilter, type MarketSort } from '@lichthof/domain/market/filters';
import type { ListingMode } from '@lichthof/domain/market/listings';
import { createPersistedStore } from './createPersistedStore';

export type MarketScope = 'institution' | 'city' | 'all';

interface MarketFiltersState extends Pick<MarketFilter, 'category' | 'mode' | 'sort'> {
  scope: MarketScope;
  /** Replaces the member's own institution in the scope `institution`. */
  otherInstitution: InstitutionSummary | null;
  /** Replaces the member's own city in the scope `city`. */
  otherCity: string | null;
}

export const useMarketFiltersStore = createPersistedStore<MarketFiltersState>('marketFilters', {
  scope: 'institution',
  otherInstitution: null,
  otherCity: null,
  sort: 'newest',
});

export function setMarketFilters(changes: Partial<MarketFiltersState>): void {
  useMarketFiltersStore.setState(changes);
}

/** Also resets a sort order that does not apply to `mode`. */
export function selectMarketMode(mode: ListingMode | undefined): void {
  useMarketFiltersStore.setState(({ sort }) => ({ mode, sort: isSortApplicable(sort, mode) ? sort : 'newest' }));
}

/** Also replaces a mode that `sort` does not apply to. */
export function selectMarketSort(sort: MarketSort): void {
  const fallbackMode = sort === 'endingSoon' ? 'auction' : undefined;
  useMarketFiltersStore.setState(({ mode }) => ({ sort, mode: isSortApplicable(sort, mode) ? mode : fallbackMode }));
}
