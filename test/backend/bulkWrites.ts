import { randomUUID } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Services } from '@lichthof/functions/services/services';

const BATCH_SIZE = 500;

export type DocumentEntry = [ref: DocumentReference, fields: object];

/** Writes `entries` in batches, and serializes each batch while the previous one commits. */
export async function storeDocuments(firestore: Firestore, entries: DocumentEntry[]) {
  let pendingCommit: Promise<unknown> | undefined;
  for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [ref, fields] of entries.slice(offset, offset + BATCH_SIZE)) batch.set(ref, fields);
    await pendingCommit;
    pendingCommit = batch.commit();
  }
  await pendingCommit;
}

/** Stores `count` copies of the document at `path` in its collection, and returns their ids. */
export async function cloneDocument(
  { services: { firestore } }: { services: Services },
  path: string,
  count: number,
  getOverrides: (index: number) => object = () => ({}),
) {
  const original = await firestore.doc(path).get();
  const fields = original.data();
  const ids: string[] = Array.from({ length: count }, () => randomUUID());
  await storeDocuments(
    firestore,
    ids.map((id, index) => [original.ref.parent.doc(id), { ...fields, id, ...getOverrides(index) }]),
  );
  return ids;
}
