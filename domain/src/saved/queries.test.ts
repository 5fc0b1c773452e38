import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getSavedListingsQuery: [['member']],
  getSavedSearchesQuery: [['member']],
  getCandidateSearchesQuery: [[['all/lampe']]],
});
