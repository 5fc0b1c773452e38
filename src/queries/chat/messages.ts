import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import type { Message } from '@lichthof/domain/chat/messages';
import { getVisibleMessagesQuery } from '@lichthof/domain/chat/queries';
import { deleteContent } from '@/api/content';
import type { ListState } from '@/queries/core/listState';
import { useLiveList } from '@/queries/core/useLiveList';
import { useServices } from '@/services/services';
import { useOutboxStore, type OutboxMessage } from '@/stores/outbox';
import { chatKeys } from './keys';

const getSenderId = (message: Message): string => message.senderId;

export function getMessageDraftKey(conversationId: string): string {
  return `message:${conversationId}`;
}

/** Returns the stored messages, newest first. */
export function useMessages(conversationId: string): ListState<Message> {
  return useLiveList({
    queryKey: chatKeys.getMessagesKey(conversationId),
    spec: getVisibleMessagesQuery(conversationId),
    getOwnerId: getSenderId,
  });
}

/** Returns the unsent messages, oldest first. */
export function useOutboxMessages(conversationId: string): OutboxMessage[] {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.conversationId === conversationId)),
  );
}

export function useDeleteMessage(): UseMutationResult<void, Error, string> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (messageId) => deleteContent(backend, { targetType: 'message', targetId: messageId }),
  });
}
