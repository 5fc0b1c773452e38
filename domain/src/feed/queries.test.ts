import { combineValues, testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

const feedFilters = combineValues<queries.FeedFilter>({
  authorId: [undefined, 'lena'],
  institutionId: [undefined, 'tum'],
  type: [undefined, 'idea'],
  tag: [undefined, 'labor'],
});

testQueryIndexes(queries, {
  getFeedQuery: feedFilters.map((filter) => [filter]),
  getVisibleCommentsQuery: [['post']],
  getAllCommentsQuery: [['post']],
});
