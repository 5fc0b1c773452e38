import type { Firestore } from 'firebase-admin/firestore';
import { isImage, type Attachment } from '@lichthof/domain/media/media';
import type { Evidence } from '@lichthof/domain/moderation/reports';
import { getTargetContent, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { getProfileRef } from '@lichthof/functions/accounts/references';
import { toAttachment } from '@lichthof/functions/media/attachments';
import { getFilePath, getMediaRef } from '@lichthof/functions/media/references';
import { storeMedia } from '@lichthof/functions/media/storeMedia';
import type { Services } from '@lichthof/functions/services/services';

/** Returns null if the file was deleted meanwhile. */
async function copyFile(services: Services, sourceKey: string): Promise<Attachment | null> {
  const { firestore, fileStore } = services;
  const source = (await getMediaRef(firestore, sourceKey).get()).data();
  if (!source) return null;
  const [original, thumbnail] = await Promise.all([
    fileStore.get(getFilePath(sourceKey, 'original')),
    isImage(source) ? fileStore.get(getFilePath(sourceKey, 'thumbnail')) : null,
  ]);
  if (!original) return null;

  const key = await storeMedia(services, {
    ...source,
    ownerId: null,
    kind: 'evidence',
    audience: { type: 'moderators' },
    original,
    thumbnail,
  });
  return { ...toAttachment(source), key };
}

async function fetchOwner(firestore: Firestore, ownerId: string | null): Promise<Evidence['owner']> {
  const profile = ownerId === null ? undefined : (await getProfileRef(firestore, ownerId).get()).data();
  return profile
    ? { id: profile.id, displayName: profile.displayName, institutionName: profile.institution.shortName }
    : null;
}

export async function collectEvidence(
  services: Services,
  target: ReportTarget,
  ownerId: string | null,
): Promise<Evidence> {
  const { title, text, mediaKeys } = getTargetContent(target);
  const [owner, copies] = await Promise.all([
    fetchOwner(services.firestore, ownerId),
    Promise.all(mediaKeys.map((key) => copyFile(services, key))),
  ]);
  return { owner, title, text, files: copies.filter((copy) => copy !== null) };
}
