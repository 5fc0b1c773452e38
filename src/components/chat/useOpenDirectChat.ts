import { useNavigation } from '@react-navigation/native';
import { getDirectConversationId, type ContextRef } from '@lichthof/domain/chat/conversations';
import { useAccount } from '@/queries/accounts/session';
import { useOpenDirectConversation, useRecentConversations } from '@/queries/chat/conversations';

interface DirectChatTarget {
  userId: string;
  /** Attaches this card to the next message. */
  contextRef?: ContextRef;
}

/** Opens the room of the direct chat with a member. A recent chat opens at once, even offline. A refusal shows as a toast. */
export function useOpenDirectChat(): { openChat: (target: DirectChatTarget) => void; isPending: boolean } {
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const recentConversations = useRecentConversations();
  const { mutate: openConversation, isPending } = useOpenDirectConversation();

  function openChat({ userId, contextRef }: DirectChatTarget): void {
    const conversationId = getDirectConversationId(accountId, userId);
    const showRoom = (): void => navigation.navigate('ChatRoom', { conversationId, contextRef });
    if (recentConversations.some(({ id }) => id === conversationId)) showRoom();
    // The item is pinned by the message that carries it, so the other member learns nothing before then.
    else openConversation({ userId }, { onSuccess: showRoom });
  }

  return { openChat, isPending };
}
