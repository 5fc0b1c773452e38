import { combineValues, testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

const projectFilters = combineValues<queries.ProjectFilter>({
  institutionId: [undefined, 'tum'],
  skill: [undefined, 'CAD'],
});

testQueryIndexes(queries, {
  getOpenProjectsQuery: projectFilters.map((filter) => [filter]),
  getOwnProjectsQuery: [['owner']],
  getVisibleOwnerProjectsQuery: [['owner']],
  getOwnApplicationsQuery: [['applicant']],
  getVisiblePendingApplicationsQuery: [['project', 'owner']],
  getVisibleDecidedApplicationsQuery: [['project', 'owner']],
  getAllPendingApplicationsQuery: [['project']],
  getAcceptedWithoutChatQuery: [['project']],
  getOutdatedApplicationsQuery: [['project', 2]],
  getAllApplicationsQuery: [['project']],
});
