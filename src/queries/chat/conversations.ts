import { skipToken, useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import {
  getPartner,
  type Conversation,
  type ConversationKind,
  type OpenDirectConversationRequest,
} from '@lichthof/domain/chat/conversations';
import { getConversationsQuery } from '@lichthof/domain/chat/queries';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { openDirectConversation } from '@/api/chat';
import { listenToItems } from '@/api/firestore';
import type { LivePages } from '@/api/pageListener';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useListener } from '@/queries/core/useListener';
import { shareItemsById, useLiveList } from '@/queries/core/useLiveList';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { useServices } from '@/services/services';
import { useBlockedUserIds } from '@/stores/blocks';
import { getCachedCopies } from './cache';
import { chatKeys } from './keys';

type RecentConversations = Pick<LivePages<Conversation>, 'items'>;

function getPartnerId(conversation: Conversation, userId: string): string | null {
  return conversation.kind === 'direct' ? getPartner(conversation, userId).id : null;
}

/** Listens to the first page of the chat list for the whole session. */
export function useRecentConversationsSync(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  useListener<Conversation[]>({
    key: chatKeys.getRecentKey(),
    isEnabled: true,
    listen: (observer) => listenToItems(backend, getConversationsQuery(userId), { maxCount: PAGE_SIZE }, observer),
    onValue: (items) => queryClient.setQueryData<RecentConversations>(chatKeys.getRecentKey(), { items }),
  });
}

/** Returns the most recently active conversations, without the direct chats of blocked members. */
export function useRecentConversations(): Conversation[] {
  const userId = useAccount().id;
  const blockedUserIds = useBlockedUserIds();
  const { data } = useQuery<RecentConversations>({
    queryKey: chatKeys.getRecentKey(),
    queryFn: skipToken,
    structuralSharing: shareItemsById,
  });
  return useMemo(
    () =>
      data?.items.filter((conversation) => !blockedUserIds.includes(getPartnerId(conversation, userId) ?? '')) ?? [],
    [data, blockedUserIds, userId],
  );
}

/** Lists the member's conversations. Until the list has loaded, it shows the matching recent ones. */
export function useConversations(kind?: ConversationKind): ListState<Conversation> {
  const userId = useAccount().id;
  const list = useLiveList({
    queryKey: chatKeys.getListKey(kind),
    spec: getConversationsQuery(userId, kind),
    isLiveWhenCovered: true,
    getOwnerId: useCallback((conversation: Conversation) => getPartnerId(conversation, userId), [userId]),
  });
  const recentItems = useRecentConversations().filter(
    (conversation) => kind === undefined || conversation.kind === kind,
  );
  return list.status === 'loading' && recentItems.length > 0 ? { ...list, items: recentItems, status: 'ready' } : list;
}

/** Returns null if the conversation is gone, the member was removed, or they block the other member. */
export function useConversation(conversationId: string): Conversation | null | undefined {
  const queryClient = useQueryClient();
  const userId = useAccount().id;
  const blockedUserIds = useBlockedUserIds();
  const conversation = useLiveDocument<Conversation>(`conversations/${conversationId}`, {
    queryKey: chatKeys.getConversationKey(conversationId),
    isLiveWhenCovered: true,
    getPlaceholder: () => getCachedCopies(queryClient, conversationId)[0],
  });
  return conversation && blockedUserIds.includes(getPartnerId(conversation, userId) ?? '') ? null : conversation;
}

export function useOpenDirectConversation(): UseMutationResult<string, Error, OpenDirectConversationRequest> {
  const { backend } = useServices();
  return useMutation({ mutationFn: (request) => openDirectConversation(backend, request) });
}
