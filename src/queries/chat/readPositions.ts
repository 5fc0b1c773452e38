import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import { getMemberReadPositionsQuery } from '@lichthof/domain/chat/queries';
import { countUnreadMessages, getReadPositionId, type ReadPosition } from '@lichthof/domain/chat/readPositions';
import { saveReadPosition } from '@/api/chat';
import { listenToItems } from '@/api/firestore';
import { useAccount } from '@/queries/accounts/session';
import { assertOnline } from '@/queries/core/assertOnline';
import { useIsForeground } from '@/queries/core/connectivity';
import { useListener } from '@/queries/core/useListener';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { useServices } from '@/services/services';
import { useBlockedUserIds } from '@/stores/blocks';
import { useRecentConversations } from './conversations';
import { chatKeys } from './keys';

const RECENT_POSITION_MAX_COUNT = 100;

/** By conversation id. */
type ReadPositions = Record<string, ReadPosition>;
type ReadPositionChanges = Omit<ReadPosition, 'userId' | 'conversationId'>;

/** Listens to the member's most recently changed read positions for the whole session. */
export function useReadPositionsSync(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const spec = getMemberReadPositionsQuery(useAccount().id);
  useListener<ReadPosition[]>({
    key: chatKeys.getReadPositionsKey(),
    isEnabled: true,
    listen: (observer) => listenToItems(backend, spec, { maxCount: RECENT_POSITION_MAX_COUNT }, observer),
    onValue: (positions) =>
      queryClient.setQueryData<ReadPositions>(
        chatKeys.getReadPositionsKey(),
        Object.fromEntries(positions.map((position) => [position.conversationId, position])),
      ),
  });
}

function useReadPositions<Value>(select: (positions: ReadPositions) => Value): Value | undefined {
  return useQuery<ReadPositions, Error, Value>({ queryKey: chatKeys.getReadPositionsKey(), queryFn: skipToken, select })
    .data;
}

/** Returns null if the member has no position in the conversation, and undefined while that is unknown. */
function useReadPosition(conversationId: string): ReadPosition | null | undefined {
  const recentPosition = useReadPositions((positions) => positions[conversationId] ?? null);
  const mayBeOlder = useReadPositions(
    (positions) => !positions[conversationId] && Object.keys(positions).length >= RECENT_POSITION_MAX_COUNT,
  );
  const olderPosition = useLiveDocument<ReadPosition>(
    `readPositions/${getReadPositionId(useAccount().id, conversationId)}`,
    {
      queryKey: chatKeys.getReadPositionKey(conversationId),
      isEnabled: mayBeOlder === true,
    },
  );
  return mayBeOlder ? olderPosition : recentPosition;
}

function useSaveReadPosition(conversationId: string): (changes: ReadPositionChanges) => void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  return useMutation({
    // The rules refuse the write only if the member has lost access, which the room shows.
    meta: { hasInlineError: true },
    mutationFn: (changes: ReadPositionChanges) => saveReadPosition(backend, { ...changes, userId, conversationId }),
    // Offline, the listener reports nothing. Its next value also reverts a refused write.
    onMutate: (changes) =>
      queryClient.setQueryData<ReadPositions>(
        chatKeys.getReadPositionsKey(),
        (positions) =>
          positions && {
            ...positions,
            [conversationId]: { ...positions[conversationId], ...changes, userId, conversationId },
          },
      ),
  }).mutate;
}

function useIgnoredSenderIds(): string[] {
  return [useAccount().id, ...useBlockedUserIds()];
}

export function useUnreadCount(conversation: Conversation): number {
  const position = useReadPosition(conversation.id);
  const ignoredSenderIds = useIgnoredSenderIds();
  return position === undefined ? 0 : countUnreadMessages(conversation, position, ignoredSenderIds);
}

/** Sums the unread messages of the recent conversations that are not muted. */
export function useTotalUnreadCount(): number {
  const conversations = useRecentConversations();
  const ignoredSenderIds = useIgnoredSenderIds();
  const totalCount = useReadPositions((positions) =>
    conversations
      .filter(({ id }) => !positions[id]?.isMuted)
      .reduce(
        (sum, conversation) =>
          sum + countUnreadMessages(conversation, positions[conversation.id] ?? null, ignoredSenderIds),
        0,
      ),
  );
  return totalCount ?? 0;
}

export function useMute(conversationId: string): { isMuted: boolean; setIsMuted: (isMuted: boolean) => void } {
  const { backend } = useServices();
  const userId = useAccount().id;
  const { mutate: setIsMuted } = useMutation({
    async mutationFn(isMuted: boolean) {
      assertOnline();
      await saveReadPosition(backend, { isMuted, userId, conversationId });
    },
  });
  return { isMuted: useReadPosition(conversationId)?.isMuted ?? false, setIsMuted };
}

/** Moves the read position to the end while the room is visible and has unread messages. */
export function useMarkAsRead(conversation: Conversation): void {
  const { id, messageCount, messageCountBySender } = conversation;
  const savePosition = useSaveReadPosition(id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const shouldMark = useUnreadCount(conversation) > 0 && isFocused && isForeground;
  useEffect(() => {
    if (shouldMark) savePosition({ readCount: messageCount, readCountBySender: messageCountBySender });
  }, [shouldMark, messageCount, messageCountBySender, savePosition]);
}
