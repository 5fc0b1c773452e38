import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getInstitutionsByDomainQuery: [['tum.de']],
  getAddressChallengesQuery: [['address']],
  getPendingUsersQuery: [[0]],
});
