import type { OkResult } from '@lichthof/domain/core/results';
import { DAY_MS } from '@lichthof/domain/core/time';
import { deleteMediaRequestSchema } from '@lichthof/domain/media/media';
import { getUnattachedMediaQuery } from '@lichthof/domain/media/queries';
import { assertOwner } from '@lichthof/functions/core/access';
import { forEachPage, ignoreStaleTarget } from '@lichthof/functions/core/firestore';
import { defineOperation } from '@lichthof/functions/core/operation';
import type { Services } from '@lichthof/functions/services/services';
import { getFilePath, getMediaRef } from './references';

const UNATTACHED_UPLOAD_LIFETIME_MS = DAY_MS;

/** Deletes an upload that nothing uses. An attached file is deleted together with its content. */
export const deleteMedia = defineOperation(
  { schema: deleteMediaRequestSchema, access: 'active' },
  ({ firestore }, user, { key }) =>
    firestore.runTransaction(async (transaction): Promise<OkResult> => {
      const mediaRef = getMediaRef(firestore, key);
      const media = (await transaction.get(mediaRef)).data();
      if (media) assertOwner(user, media.ownerId);
      if (media?.attachedTo === null) transaction.delete(mediaRef);
      return { status: 'ok' };
    }),
);

export async function deleteStoredFiles({ fileStore }: Services, key: string): Promise<void> {
  await Promise.all([fileStore.remove(getFilePath(key, 'original')), fileStore.remove(getFilePath(key, 'thumbnail'))]);
}

export function purgeUnattachedUploads({ firestore, clock }: Services): Promise<void> {
  const query = getUnattachedMediaQuery(clock.getTimeMs() - UNATTACHED_UPLOAD_LIFETIME_MS);
  return forEachPage(firestore, query, (uploads) =>
    // The precondition keeps an upload that was attached after the query read it.
    Promise.all(
      uploads.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }).catch(ignoreStaleTarget)),
    ),
  );
}
