import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Media, MediaSize } from '@lichthof/domain/media/media';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

export function getMediaRef(firestore: Firestore, key: string): DocumentReference<Media> {
  return getDocumentRef(firestore, 'media', key);
}

export function getFilePath(key: string, size: MediaSize): string {
  return `${size}/${key}`;
}
