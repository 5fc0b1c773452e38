import type { z } from 'zod/v3';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import type { Listing } from '@lichthof/domain/market/listings';
import { searchRequestSchema, type ListingSearchFilter } from '@lichthof/domain/search/search';
import { getQueryTerms, matchesAllTerms } from '@lichthof/domain/search/tokens';

export const SAVED_SEARCH_MAX_COUNT = 10;

const FILTER_FIELDS = ['institutionId', 'city', 'category', 'mode'] satisfies (keyof ListingSearchFilter)[];

export const saveSearchRequestSchema = searchRequestSchema
  .pick({ query: true, filter: true })
  .required()
  .refine(({ query }) => getQueryTerms(query).length > 0, { path: ['query'], message: 'required' });
export type SearchCriteria = z.infer<typeof saveSearchRequestSchema>;

export type SaveSearchResult = OkResult | NotFoundResult | { status: 'tooManySavedSearches'; limit: number };

/** The document `savedSearches/{id}`, where `id` is one of `getSavedSearchIds`. */
export interface SavedSearch extends SearchCriteria {
  id: string;
  userId: string;
  /** The institution of `filter.institutionId`, for display. */
  institution: InstitutionSummary | null;
  /** The result of `getSearchMatchKey`. */
  matchKey: string;
  createdAtMs: number;
}

type ListingFacets = Pick<Listing, (typeof FILTER_FIELDS)[number]>;

/** Returns every id that a saved search of `userId` can have. A transaction thus checks the limit without a query. */
export function getSavedSearchIds(userId: string): string[] {
  return Array.from({ length: SAVED_SEARCH_MAX_COUNT }, (_, index) => `${userId}_${index}`);
}

/** Returns whether both criteria find the same listings, whatever their spelling and word order. */
export function isSameSearch(left: SearchCriteria, right: SearchCriteria): boolean {
  return (
    getQueryTerms(left.query).join() === getQueryTerms(right.query).join() &&
    FILTER_FIELDS.every((field) => left.filter[field] === right.filter[field])
  );
}

function getAreaKey({ institutionId, city }: ListingSearchFilter): string {
  if (institutionId !== undefined) return `institution:${institutionId}`;
  return city === undefined ? 'all' : `city:${city}`;
}

/** Joins the area and the longest term of a search. Each listing that matches has this key in `getListingMatchKeys`. */
export function getSearchMatchKey({ query, filter }: SearchCriteria): string {
  const [longestTerm] = getQueryTerms(query);
  return `${getAreaKey(filter)}/${longestTerm}`;
}

/** Returns the `matchKey` of every search that a listing with these `tokens` can match. */
export function getListingMatchKeys({ institutionId, city }: ListingFacets, tokens: string[]): string[] {
  const areaKeys = [{ institutionId }, { city }, {}].map(getAreaKey);
  return areaKeys.flatMap((areaKey) => tokens.map((token) => `${areaKey}/${token}`));
}

export function matchesListing({ query, filter }: SearchCriteria, listing: ListingFacets, tokens: string[]): boolean {
  const matchesFilter = FILTER_FIELDS.every((field) => filter[field] === undefined || filter[field] === listing[field]);
  return matchesFilter && matchesAllTerms(tokens, getQueryTerms(query));
}
