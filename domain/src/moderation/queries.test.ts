import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getOpenCasesQuery: [[]], getDecidedCasesQuery: [[]], getExpiredCasesQuery: [[0]], getCaseReportsQuery: [['case']], getCaseLogQuery: [['case']],
});
