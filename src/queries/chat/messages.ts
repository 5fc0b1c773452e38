import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import type { Message } from '@lichthof/domain/chat/messages';
import { getVisibleMessagesQuery } from '@lichthof/domain/chat/queries';
import { deleteContent } from '@/api/content';
import type { ListState } from '@/queries/core/listState';
import { useLiveList } from '@/queries/core/useLiveList';
import { useServices } from '@/services/services';
import { useRegisterCachedRoom } from './cache';
import { chatKeys } from './keys';

const getSenderId = (message: Message): string => message.senderId;

export function getMessageDraftKey(conversationId: string): string {
  return `message:${conversationId}`;
}

/** Returns the stored messages, newest first. */
export function useMessages(conversation: Conversation): ListState<Message> {
  const messages = useLiveList({
    queryKey: chatKeys.getMessagesKey(conversation.id),
    spec: getVisibleMessagesQuery(conversation.id),
    getOwnerId: getSenderId,
    isLiveWhenCovered: true,
  });
  useRegisterCachedRoom(conversation, messages.items);
  return messages;
}

export function useDeleteMessage(): UseMutationResult<void, Error, string> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (messageId) => deleteContent(backend, { targetType: 'message', targetId: messageId }),
  });
}
