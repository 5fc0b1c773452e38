import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getInboxQuery: [['lena']],
  getUnreadNotificationsQuery: [['lena']],
  getTargetNotificationsQuery: [[{ type: 'post', id: 'post' }]],
  getPushTokensQuery: [['lena']],
});
