import { useShallow } from 'zustand/react/shallow';
import { useUploader } from '@/queries/media/uploads';
import { removeOutboxMessage, useOutboxStore, type OutboxMessage } from '@/stores/outbox';
import { useRecentConversations } from './conversations';

/** Returns the unsent messages of one conversation, oldest first. */
export function useOutboxMessages(conversationId: string): OutboxMessage[] {
  return useOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.conversationId === conversationId)),
  );
}

/** Counts the unsent messages that have failed or whose conversation may be missing from the chat list. */
export function useStalledMessageCount(): number {
  const recentIds = useRecentConversations().map(({ id }) => id);
  return useOutboxStore(
    ({ messages }) =>
      messages.filter(
        ({ deliveryState, conversationId }) => deliveryState === 'failed' || !recentIds.includes(conversationId),
      ).length,
  );
}

/** Returns a function that removes unsent messages together with their photos. */
export function useDiscardMessages(): (messages: OutboxMessage[]) => void {
  const uploader = useUploader('chat');
  return (messages) => {
    for (const { id } of messages) removeOutboxMessage(id);
    uploader.discardFiles(messages.flatMap(({ photo }) => photo ?? []));
  };
}
