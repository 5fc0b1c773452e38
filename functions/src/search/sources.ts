import type { Firestore } from 'firebase-admin/firestore';
import { resolveSettings } from '@lichthof/domain/notifications/settings';
import {
  describeListing,
  describePoll,
  describePost,
  describeProject,
  describeUser,
  type SearchDocument,
} from '@lichthof/domain/search/documents';
import type { SearchType } from '@lichthof/domain/search/search';
import { getDocumentRef } from '@lichthof/functions/core/firestore';
import { getSettingsRef } from '@lichthof/functions/notifications/references';

interface SearchSource {
  collection: string;
  /** Returns null for an item that is missing or must not be found. */
  readDocument: (firestore: Firestore, itemId: string) => Promise<SearchDocument | null>;
}

function createSource<Item>(collection: string, describeItem: (item: Item) => SearchDocument | null): SearchSource {
  return {
    collection,
    async readDocument(firestore, itemId) {
      const item = (await getDocumentRef<Item>(firestore, collection, itemId).get()).data();
      return item ? describeItem(item) : null;
    },
  };
}

const userSource = createSource('users', describeUser);

async function readMemberDocument(firestore: Firestore, userId: string): Promise<SearchDocument | null> {
  const [document, settings] = await Promise.all([
    userSource.readDocument(firestore, userId),
    getSettingsRef(firestore, userId).get(),
  ]);
  return resolveSettings(settings.data()).isFindableByName ? document : null;
}

export const SEARCH_SOURCES: Record<SearchType, SearchSource> = {
  post: createSource('posts', describePost),
  listing: createSource('listings', describeListing),
  project: createSource('projects', describeProject),
  poll: createSource('polls', describePoll),
  user: { ...userSource, readDocument: readMemberDocument },
};
