import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getOpenCasesQuery: [[]],
  getDecidedCasesQuery: [[]],
  getExpiredCasesQuery: [[0]],
  getSuspendingCasesQuery: [['user']],
  getActiveModeratorsQuery: [[]],
  getMemberAddressQuery: [['user']],
  getCaseReportsQuery: [['case']],
  getCaseLogQuery: [['case']],
});
