import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import type { ListingSearchFilter } from '@lichthof/domain/search/search';
import { useMarketLocation } from '@/queries/market/listings';
import { useMarketFiltersStore } from '@/stores/marketFilters';

/** The listing filters as the member sees them. */
export interface ListingSelection extends Omit<ListingSearchFilter, 'institutionId'> {
  institution?: InstitutionSummary;
}

/** Returns the filters that are set on the Market tab. */
export function useMarketSelection(): ListingSelection {
  const { scope, category, mode } = useMarketFiltersStore();
  const { institution, city } = useMarketLocation();
  return { ...{ institution: { institution }, city: { city }, all: {} }[scope], category, mode };
}

export function toListingFilter({ institution, ...selection }: ListingSelection): ListingSearchFilter {
  return { ...selection, institutionId: institution?.id };
}
