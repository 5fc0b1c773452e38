import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

function getTombstoneRef(ref: DocumentReference): DocumentReference {
  return ref.firestore.collection('tombstones').doc(`${ref.parent.id}_${ref.id}`);
}

/**
 * Returns whether an earlier request created `ref`, even if the document has been deleted since.
 * Throws if the document exists and its `ownerField` is not `ownerId`.
 */
export async function isRepeatedRequest(
  reader: Transaction | Firestore,
  ref: DocumentReference,
  ownerField: string,
  ownerId: string,
): Promise<boolean> {
  const [document, tombstone] = await reader.getAll(ref, getTombstoneRef(ref));
  if (document?.exists && document.get(ownerField) !== ownerId) {
    throw new HttpsError('already-exists', `Document ${ref.path} belongs to another user.`);
  }
  return Boolean(document?.exists || tombstone?.exists);
}

/** Deletes `ref` and leaves an empty tombstone, so that a delayed create request cannot restore it. */
export function deleteWithTombstone(transaction: Transaction, ref: DocumentReference): void {
  transaction.delete(ref).set(getTombstoneRef(ref), {});
}
