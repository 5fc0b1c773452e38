import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getVisiblePollsQuery: [
    ['tum', 'open'],
    ['tum', 'closed'],
  ],
  getOwnPollsQuery: [['user']],
  getDuePollsQuery: [[0]],
  getPendingPdfPollsQuery: [[]],
  getPollsByHashQuery: [['hash']],
  getTalliesQuery: [['poll']],
  getOptionVotesQuery: [['poll', 'option']],
  getAllVotesQuery: [['poll']],
});
