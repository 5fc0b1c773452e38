import type { Conversation } from './conversations';

/** The document `readPositions/{userId}_{conversationId}`, which its member writes. An absent field has its zero value. */
export interface ReadPosition {
  userId: string;
  conversationId: string;
  /** The conversation's `messageCount` when the member last read it. */
  readCount?: number;
  /** The conversation's `messageCountBySender` at that time. */
  readCountBySender?: Record<string, number>;
  isMuted?: boolean;
}

export function getReadPositionId(userId: string, conversationId: string): string {
  return `${userId}_${conversationId}`;
}

/** Counts the messages after `position`, except those of `ignoredSenderIds`: the member and whoever they block. */
export function countUnreadMessages(
  { messageCount, messageCountBySender }: Pick<Conversation, 'messageCount' | 'messageCountBySender'>,
  position: Pick<ReadPosition, 'readCount' | 'readCountBySender'> | null,
  ignoredSenderIds: string[],
): number {
  const ignoredCount = ignoredSenderIds
    .map((senderId) => (messageCountBySender[senderId] ?? 0) - (position?.readCountBySender?.[senderId] ?? 0))
    .reduce((sum, count) => sum + count, 0);
  return Math.max(0, messageCount - (position?.readCount ?? 0) - ignoredCount);
}
