import type { ConversationKind } from '@lichthof/domain/chat/conversations';

export const chatKeys = {
  getRootKey: () => ['chat'] as const,
  getRecentKey: () => ['chat', 'recent'] as const,
  getListsKey: () => ['chat', 'list'] as const,
  getListKey: (kind: ConversationKind | undefined) => ['chat', 'list', kind ?? 'all'] as const,
  getConversationsKey: () => ['chat', 'conversation'] as const,
  getConversationKey: (conversationId: string) => ['chat', 'conversation', conversationId] as const,
  getAllMessagesKey: () => ['chat', 'messages'] as const,
  getMessagesKey: (conversationId: string) => ['chat', 'messages', conversationId] as const,
  getReadPositionsKey: () => ['chat', 'readPositions'] as const,
  getReadPositionKey: (conversationId: string) => ['chat', 'readPosition', conversationId] as const,
};
