import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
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
import { chatKeys } from './keys';

type RecentConversations = Pick<LivePages<Conversation>, 'items'>;

function getPartnerId(conversation: Conversation, userId: string): string | null {
  return conversation.kind === 'direct' ? getPartner(conversation, userId).id : null;
}

function findCachedConversation(queryClient: QueryClient, conversationId: string): Conversation | undefined {
  return [chatKeys.getRecentKey(), chatKeys.getListsKey()]
    .flatMap((queryKey) => queryClient.getQueriesData<RecentConversations>({ queryKey }))
    .flatMap(([, data]) => data?.items ?? [])
    .find(({ id }) => id === conversationId);
}

/** Drops the cached messages of a conversation. An open room is left to its own listener. */
function removeCachedMessages(queryClient: QueryClient, conversationId: string): void {
  queryClient.removeQueries({
    queryKey: chatKeys.getMessagesKey(conversationId),
    predicate: (query) => query.getObserversCount() === 0,
  });
}

/** Updates the copies whose listeners are stopped, so that no cache keeps the text of a deleted message. */
function refreshCachedCopies(queryClient: QueryClient, conversation: Conversation): void {
  const { id, deletedMessageCount } = conversation;
  if (findCachedConversation(queryClient, id)?.deletedMessageCount === deletedMessageCount) return;
  removeCachedMessages(queryClient, id);
  queryClient.setQueryData<Conversation | null>(chatKeys.getConversationKey(id), (cached) => cached && conversation);
  queryClient.setQueriesData<LivePages<Conversation>>(
    { queryKey: chatKeys.getListsKey() },
    (pages) => pages && { ...pages, items: pages.items.map((item) => (item.id === id ? conversation : item)) },
  );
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
    onValue(items) {
      for (const conversation of items) refreshCachedCopies(queryClient, conversation);
      queryClient.setQueryData<RecentConversations>(chatKeys.getRecentKey(), { items });
    },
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
    getPlaceholder: () => findCachedConversation(queryClient, conversationId),
    onValue(value) {
      if (value === null) queryClient.removeQueries({ queryKey: chatKeys.getMessagesKey(conversationId) });
    },
  });
  return conversation && blockedUserIds.includes(getPartnerId(conversation, userId) ?? '') ? null : conversation;
}

export function useOpenDirectConversation(): UseMutationResult<string, Error, OpenDirectConversationRequest> {
  const { backend } = useServices();
  return useMutation({ mutationFn: (request) => openDirectConversation(backend, request) });
}
