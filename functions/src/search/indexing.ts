import type { Firestore } from 'firebase-admin/firestore';
import { createCollectionQuery } from '@lichthof/domain/core/querySpec';
import { buildIndexEntry, type IndexEntry } from '@lichthof/domain/search/indexEntries';
import { getItemEntriesQuery } from '@lichthof/domain/search/queries';
import { SEARCH_TYPES, type SearchType } from '@lichthof/domain/search/search';
import { buildQuery, forEachPage } from '@lichthof/functions/core/firestore';
import { hashSha256 } from '@lichthof/functions/core/hashing';
import { SEARCH_SOURCES } from './sources';

/** An item has one entry, and briefly a second one after it was listed again with a new creation time. */
const ITEM_ENTRY_MAX_COUNT = 10;

/**
 * Makes the index agree with the current state of one item. It writes nothing if no searchable field changed.
 * Runs for the same item can overlap, so a run that wrote checks again: the last writer always sees the final state.
 */
export async function syncIndexEntry(firestore: Firestore, type: SearchType, itemId: string): Promise<void> {
  const [document, stored] = await Promise.all([
    SEARCH_SOURCES[type].readDocument(firestore, itemId),
    buildQuery(firestore, getItemEntriesQuery(type, itemId), ITEM_ENTRY_MAX_COUNT).select('fingerprint').get(),
  ]);
  const entry = document && buildIndexEntry(document);
  const fingerprint = hashSha256(JSON.stringify(entry));
  const obsoleteEntries = stored.docs.filter(({ id }) => id !== entry?.id);
  const needsWrite = entry !== null && !stored.docs.some((snapshot) => snapshot.get('fingerprint') === fingerprint);
  if (!needsWrite && obsoleteEntries.length === 0) return;

  const batch = firestore.batch();
  for (const { ref } of obsoleteEntries) batch.delete(ref);
  if (needsWrite) batch.set(firestore.collection('searchIndex').doc(entry.id), { ...entry, fingerprint });
  await batch.commit();
  await syncIndexEntry(firestore, type, itemId);
}

/** Syncs every entry and then every item, and returns the number of items. Search keeps working meanwhile. */
export async function rebuildSearchIndex(firestore: Firestore): Promise<number> {
  await forEachPage<IndexEntry>(firestore, createCollectionQuery('searchIndex'), (snapshots) => {
    const entries = snapshots.map((snapshot) => snapshot.data());
    return Promise.all(entries.map(({ type, itemId }) => syncIndexEntry(firestore, type, itemId)));
  });
  let itemCount = 0;
  for (const type of SEARCH_TYPES) {
    await forEachPage(firestore, createCollectionQuery(SEARCH_SOURCES[type].collection), (snapshots) => {
      itemCount += snapshots.length;
      return Promise.all(snapshots.map(({ id }) => syncIndexEntry(firestore, type, id)));
    });
  }
  return itemCount;
}
