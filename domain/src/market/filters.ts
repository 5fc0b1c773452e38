import type { ListingCategory, ListingMode } from './listings';

export const MARKET_SORTS = ['newest', 'priceAscending', 'priceDescending', 'endingSoon'] as const;
export type MarketSort = (typeof MARKET_SORTS)[number];

export interface MarketFilter {
  institutionId?: string;
  city?: string;
  category?: ListingCategory;
  mode?: ListingMode;
  sort: MarketSort;
}

/** Only an auction has an end, and a swap has no price. */
export function isSortApplicable(sort: MarketSort, mode: ListingMode | undefined): boolean {
  if (sort === 'endingSoon') return mode === 'auction';
  return sort === 'newest' || mode !== 'swap';
}
