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

/** Omits unset filters, which the callable protocol would send as null. */
export function toListingFilter({ institution, city, category, mode }: ListingSelection): ListingSearchFilter {
  const entries = Object.entries({ institutionId: institution?.id, city, category, mode });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}
