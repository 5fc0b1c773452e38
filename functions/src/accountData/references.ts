import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

/** The document `accountDeletions/{uid}`, which exists from the request until the final pass has completed. */
export interface AccountDeletion {
  requestedAtMs: number;
}

export function getAccountDeletionRef(firestore: Firestore, userId: string): DocumentReference<AccountDeletion> {
  return getDocumentRef(firestore, 'accountDeletions', userId);
}
