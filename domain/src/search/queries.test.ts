import { combineValues, testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';
import { SEARCH_TYPES } from './search';

const criteria = combineValues<queries.IndexQueryCriteria>({
  type: [...SEARCH_TYPES],
  terms: [['analysis', 'forster']],
  listingFilter: [{}, { institutionId: 'tum', city: 'München', category: 'books', mode: 'fixed' }],
  institutionId: ['tum'],
});

testQueryIndexes(queries, {
  getMatchingEntriesQuery: criteria.map((example) => [example]),
  getItemEntriesQuery: [['post', 'post']],
  getBlocksAmongQuery: [['lena', ['jonas']]],
});
