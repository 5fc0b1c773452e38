import { createEqualityFilters, createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';
import type { ConversationKind } from './conversations';

export function getConversationsQuery(userId: string, kind?: ConversationKind): QuerySpec {
  return {
    collection: 'conversations',
    filters: [
      ...createEqualityFilters({ hidden: false, kind }),
      ['memberIds', 'array-contains', userId],
      // A range of timestamps excludes null, which marks a conversation that is not listed yet.
      ['lastMessageAtMs', '>', 0],
    ],
    orderBy: ['lastMessageAtMs', 'desc'],
  };
}

export function getVisibleMessagesQuery(conversationId: string): QuerySpec {
  return {
    collection: 'messages',
    filters: createEqualityFilters({ hidden: false, conversationId }),
    orderBy: ['sentAtMs', 'desc'],
  };
}

export function getAllMessagesQuery(conversationId: string): QuerySpec {
  return createFieldQuery('messages', 'conversationId', '==', conversationId);
}

export function getMemberReadPositionsQuery(userId: string): QuerySpec {
  return { collection: 'readPositions', filters: createEqualityFilters({ userId }), orderBy: ['updatedAtMs', 'desc'] };
}

export function getConversationReadPositionsQuery(conversationId: string): QuerySpec {
  return createFieldQuery('readPositions', 'conversationId', '==', conversationId);
}

export function getMutedReadPositionsQuery(conversationId: string): QuerySpec {
  return { collection: 'readPositions', filters: createEqualityFilters({ conversationId, isMuted: true }) };
}
