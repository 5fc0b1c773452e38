import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Attachment, Media, MediaAudience, UploadExpiredResult, UploadKind } from '@lichthof/domain/media/media';
import { getMediaRef } from './references';

interface AttachmentChange {
  ownerId: string;
  kind: UploadKind;
  keys: string[];
  previousKeys?: string[];
  audience?: MediaAudience;
}

export function toAttachment({ id, contentType, fileName, byteCount, aspectRatio }: Media): Attachment {
  return { key: id, contentType, fileName, byteCount, aspectRatio };
}

function assertAttachable(media: Media, targetPath: string, { ownerId, kind }: AttachmentChange): void {
  if (media.ownerId !== ownerId) {
    throw new HttpsError('permission-denied', `Upload ${media.id} belongs to another user.`);
  }
  if (media.kind !== kind) {
    throw new HttpsError('invalid-argument', `Upload ${media.id} has kind "${media.kind}", expected "${kind}".`);
  }
  if (media.attachedTo !== null && media.attachedTo !== targetPath) {
    throw new HttpsError('invalid-argument', `Upload ${media.id} is attached to another document.`);
  }
}

export function deleteAttachments(firestore: Firestore, transaction: Transaction, keys: string[]): void {
  for (const key of keys) transaction.delete(getMediaRef(firestore, key));
}

/**
 * Attaches the uploads `keys` to `targetRef` and deletes those of `previousKeys` that are no longer used.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function replaceAttachments(
  transaction: Transaction,
  targetRef: DocumentReference,
  change: AttachmentChange,
): Promise<{ status: 'ok'; attachments: Attachment[] } | UploadExpiredResult> {
  const { firestore, path } = targetRef;
  const { keys, previousKeys = [], audience = { type: 'members' } } = change;
  const snapshots = await Promise.all(keys.map((key) => transaction.get(getMediaRef(firestore, key))));
  const expiredKeys = snapshots.filter((snapshot) => !snapshot.exists).map((snapshot) => snapshot.id);
  if (expiredKeys.length > 0) return { status: 'uploadExpired', keys: expiredKeys };

  const uploads = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  for (const media of uploads) {
    assertAttachable(media, path, change);
    transaction.update(getMediaRef(firestore, media.id), { attachedTo: path, audience });
  }
  const removedKeys = previousKeys.filter((key) => !keys.includes(key));
  deleteAttachments(firestore, transaction, removedKeys);
  return { status: 'ok', attachments: uploads.map(toAttachment) };
}
