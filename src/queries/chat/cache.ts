import {
  matchQuery,
  notifyManager,
  onlineManager,
  useQueryClient,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import type { Message } from '@lichthof/domain/chat/messages';
import type { LivePages } from '@/api/pageListener';
import { clearImageCache } from '@/services/imageCache';
import { useCachedRoomsStore } from '@/stores/cachedRooms';
import { chatKeys } from './keys';

const isUnobserved = (query: Query): boolean => query.getObserversCount() === 0;
const containsPhotos = (messages: Message[]): boolean => messages.some(({ imageKey }) => imageKey !== null);

/** Returns the copies of a conversation in the recent conversations, the chat lists and its own query. */
export function getCachedCopies(queryClient: QueryClient, conversationId: string): Conversation[] {
  const listedCopies = [chatKeys.getRecentKey(), chatKeys.getListsKey()]
    .flatMap((queryKey) => queryClient.getQueriesData<{ items: Conversation[] }>({ queryKey }))
    .flatMap(([, data]) => data?.items.filter(({ id }) => id === conversationId) ?? []);
  const ownCopy = queryClient.getQueryData<Conversation | null>(chatKeys.getConversationKey(conversationId));
  return ownCopy ? [...listedCopies, ownCopy] : listedCopies;
}

/** Removes the rooms in which a message was deleted, and those whose conversation no listener reports any more. */
function evictOutdatedRooms(queryClient: QueryClient): void {
  const rooms = Object.entries(useCachedRoomsStore.getState().rooms);
  const currentRooms = rooms.filter(([id, room]) =>
    getCachedCopies(queryClient, id).some((copy) => copy.deletedMessageCount === room.deletedMessageCount),
  );
  const outdatedRooms = rooms.filter((entry) => !currentRooms.includes(entry));
  if (outdatedRooms.length === 0) return;
  useCachedRoomsStore.setState({ rooms: Object.fromEntries(currentRooms) });
  // expo-image cannot remove a single image.
  if (outdatedRooms.some(([, room]) => room.hasPhotos)) clearImageCache();
}

/**
 * Keeps chat content only while a listener would report its deletion, so no cache retains a deleted message.
 * An observed query has its own listener, and the recent conversations have one for the whole session.
 */
export function evictChatCache(queryClient: QueryClient): void {
  queryClient.removeQueries({ queryKey: chatKeys.getListsKey(), predicate: isUnobserved });
  queryClient.removeQueries({ queryKey: chatKeys.getConversationsKey(), predicate: isUnobserved });
  evictOutdatedRooms(queryClient);
  const { rooms } = useCachedRoomsStore.getState();
  queryClient.removeQueries({
    queryKey: chatKeys.getAllMessagesKey(),
    predicate: (query) => isUnobserved(query) && !(String(query.queryKey.at(-1)) in rooms),
  });
}

/** Registers the restored rooms that the store lacks. Release 1.0.0 cached messages without registering their room. */
export function registerRestoredRooms(queryClient: QueryClient): void {
  const restoredRooms = queryClient
    .getQueriesData<LivePages<Message>>({ queryKey: chatKeys.getAllMessagesKey() })
    .flatMap(([queryKey, data]) => {
      const [conversation] = getCachedCopies(queryClient, String(queryKey.at(-1)));
      if (!conversation || !data) return [];
      const { id, deletedMessageCount } = conversation;
      return [[id, { deletedMessageCount, hasPhotos: containsPhotos(data.items) }] as const];
    });
  useCachedRoomsStore.setState(({ rooms }) => ({ rooms: { ...Object.fromEntries(restoredRooms), ...rooms } }));
}

/** Evicts when chat data arrives, a chat screen closes or the connection returns. Offline, nothing could be reloaded. */
export function useChatCacheEviction(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    registerRestoredRooms(queryClient);
    // Deferred, because a query also loses its observers for a moment when its screen remounts.
    const scheduleEviction = notifyManager.batchCalls(() => {
      if (onlineManager.isOnline()) evictChatCache(queryClient);
    });
    const unsubscribeFromNetwork = onlineManager.subscribe(scheduleEviction);
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type, query }) => {
      const isChatQuery = matchQuery({ queryKey: chatKeys.getRootKey() }, query);
      if (isChatQuery && (type === 'updated' || type === 'observerRemoved')) scheduleEviction();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromCache();
    };
  }, [queryClient]);
}

/** Registers an open room as cached. Its listener keeps `messages` current, so it registers again after an eviction. */
export function useRegisterCachedRoom({ id, deletedMessageCount }: Conversation, messages: Message[]): void {
  const room = useCachedRoomsStore((state) => state.rooms[id]);
  const hasPhotos = containsPhotos(messages);
  useEffect(() => {
    if (room && (room.hasPhotos || !hasPhotos)) return;
    useCachedRoomsStore.setState(({ rooms }) => ({
      rooms: { ...rooms, [id]: { deletedMessageCount, ...room, hasPhotos } },
    }));
  }, [id, deletedMessageCount, room, hasPhotos]);
}
