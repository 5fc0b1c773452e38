import { createEqualityFilters, type QueryFilter, type QuerySpec } from '@lichthof/domain/core/querySpec';
import { getMemberAudiences } from '@lichthof/domain/polls/polls';
import type { ListingSearchFilter, SearchType } from './search';

/** Firestore limits the filters of a query. The caller checks further terms against the matching documents. */
const FILTERED_TERM_MAX_COUNT = 12;

export interface IndexQueryCriteria {
  type: SearchType;
  /** Longest first. */
  terms: string[];
  listingFilter: ListingSearchFilter;
  /** The institution of the member who searches. */
  institutionId: string;
}

/** Has only equality filters and the order of the document ids, so Firestore merges single-field indexes for it. */
export function getMatchingEntriesQuery({ type, terms, listingFilter, institutionId }: IndexQueryCriteria): QuerySpec {
  const filters: QueryFilter[] = [['type', '==', type]];
  for (const term of terms.slice(0, FILTERED_TERM_MAX_COUNT)) filters.push([`tokens.${term}`, '==', true]);
  if (type === 'poll') filters.push(['facets.audience', 'in', getMemberAudiences(institutionId)]);
  if (type === 'listing') {
    for (const [facet, operator, value] of createEqualityFilters(listingFilter))
      filters.push([`facets.${facet}`, operator, value]);
  }
  return { collection: 'searchIndex', filters };
}

export function getItemEntriesQuery(type: SearchType, itemId: string): QuerySpec {
  return { collection: 'searchIndex', filters: createEqualityFilters({ type, itemId }) };
}

export function getBlocksAmongQuery(userId: string, memberIds: string[]): QuerySpec {
  return {
    collection: 'blocks',
    filters: [
      ['userId', '==', userId],
      ['blockedId', 'in', memberIds],
    ],
  };
}
