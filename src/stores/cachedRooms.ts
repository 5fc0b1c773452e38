import { createPersistedStore } from './createPersistedStore';

export interface CachedRoom {
  /** The conversation's count when its messages were cached. A different count means that they hold deleted content. */
  deletedMessageCount: number;
  /** The image cache may hold photos of the conversation. */
  hasPhotos: boolean;
}

/** Lists the chat rooms whose content is cached on the phone, by conversation id. */
export const useCachedRoomsStore = createPersistedStore<{ rooms: Record<string, CachedRoom> }>('cachedRooms', {
  rooms: {},
});
