import { testQueryIndexes } from '@test/backend/queryIndexes';
import * as queries from './queries';

testQueryIndexes(queries, {
  getConversationsQuery: [['user'], ['user', 'group']],
  getVisibleMessagesQuery: [['conversation']],
  getAllMessagesQuery: [['conversation']],
  getMemberReadPositionsQuery: [['user']],
  getConversationReadPositionsQuery: [['conversation']],
  getMutedReadPositionsQuery: [['conversation']],
});
