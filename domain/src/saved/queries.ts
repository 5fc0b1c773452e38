import { createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';

export function getSavedListingsQuery(userId: string): QuerySpec {
  return { collection: 'savedListings', filters: [['userId', '==', userId]], orderBy: ['savedAtMs', 'desc'] };
}

export function getSavedSearchesQuery(userId: string): QuerySpec {
  return { collection: 'savedSearches', filters: [['userId', '==', userId]], orderBy: ['createdAtMs', 'desc'] };
}

export function getCandidateSearchesQuery(matchKeys: string[]): QuerySpec {
  return createFieldQuery('savedSearches', 'matchKey', 'in', matchKeys);
}
