import { describe, expect, it } from 'vitest';
import { getListingText } from '@lichthof/domain/search/searchableText';
import { getDocumentTokens } from '@lichthof/domain/search/tokens';
import {
  getListingMatchKeys,
  getSearchMatchKey,
  isSameSearch,
  matchesListing,
  saveSearchRequestSchema,
  type SearchCriteria,
} from './savedSearches';

const LISTING = { institutionId: 'tum', city: 'München', category: 'tech', mode: 'fixed' } as const;
const TOKENS = getDocumentTokens(getListingText({ title: 'Kühlschrank von Bosch', description: 'Mit Gefrierfach.' }));

describe.each<SearchCriteria>([
  { query: 'kuehlschrank', filter: {} },
  { query: 'schrank', filter: { city: 'München' } },
  { query: 'bosch gefrier', filter: { institutionId: 'tum' } },
  { query: 'kühl', filter: LISTING },
])('the search %j', (criteria) => {
  it('matches the listing', () => {
    expect(matchesListing(criteria, LISTING, TOKENS)).toBe(true);
  });

  it('has one of the match keys of the listing', () => {
    expect(getListingMatchKeys(LISTING, TOKENS)).toContain(getSearchMatchKey(criteria));
  });
});

it.each<SearchCriteria>([
  { query: 'kühlschrank miele', filter: {} },
  { query: 'kühlschrank', filter: { institutionId: 'lmu' } },
  { query: 'kühlschrank', filter: { city: 'Aachen' } },
  { query: 'kühlschrank', filter: { category: 'books' } },
  { query: 'kühlschrank', filter: { mode: 'swap' } },
])('the search %j does not match the listing', (criteria) => {
  expect(matchesListing(criteria, LISTING, TOKENS)).toBe(false);
});

it.each<SearchCriteria>([
  { query: 'fahrrad', filter: {} },
  { query: 'kühlschrank', filter: { city: 'Aachen' } },
  { query: 'kühlschrank', filter: { institutionId: 'lmu' } },
])('the search %j has none of the match keys of the listing, so it is not read', (criteria) => {
  expect(getListingMatchKeys(LISTING, TOKENS)).not.toContain(getSearchMatchKey(criteria));
});

describe('isSameSearch', () => {
  const criteria = { query: 'Bücher Physik', filter: {} };

  it('ignores spelling and word order', () => {
    expect(isSameSearch(criteria, { query: 'physik buecher', filter: {} })).toBe(true);
  });

  it('distinguishes filters', () => {
    expect(isSameSearch(criteria, { ...criteria, filter: { mode: 'swap' } })).toBe(false);
  });
});

it.each(['', '?!', '📚', 'x'.repeat(501)])('refuses to save the query %j', (query) => {
  expect(saveSearchRequestSchema.safeParse({ query, filter: {} }).success).toBe(false);
});
