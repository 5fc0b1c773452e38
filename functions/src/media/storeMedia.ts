import { randomUUID } from 'node:crypto';
import type { Media } from '@lichthof/domain/media/media';
import type { Services } from '@lichthof/functions/services/services';
import { THUMBNAIL_CONTENT_TYPE } from './processUpload';
import { getFilePath, getMediaRef } from './references';

interface NewMedia extends Pick<Media, 'ownerId' | 'kind' | 'contentType' | 'fileName' | 'aspectRatio' | 'audience'> {
  original: Buffer;
  thumbnail: Buffer | null;
}

/** Stores a file under a new key and returns that key. `purgeUnattachedUploads` deletes it unless a document attaches it. */
export async function storeMedia(
  { firestore, fileStore, clock }: Services,
  { original, thumbnail, ...fields }: NewMedia,
): Promise<string> {
  const key = randomUUID();
  // The document is written first, so the purge job also finds the files of an interrupted call.
  await getMediaRef(firestore, key).create({
    ...fields,
    id: key,
    byteCount: original.length,
    attachedTo: null,
    hidden: false,
    createdAtMs: clock.getTimeMs(),
  });
  await Promise.all([
    fileStore.put(getFilePath(key, 'original'), original, fields.contentType),
    thumbnail && fileStore.put(getFilePath(key, 'thumbnail'), thumbnail, THUMBNAIL_CONTENT_TYPE),
  ]);
  return key;
}
