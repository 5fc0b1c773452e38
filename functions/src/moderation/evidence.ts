import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import type { Attachment } from '@lichthof/domain/media/media';
import { getCaseReportsQuery, getExpiredCasesQuery } from '@lichthof/domain/moderation/queries';
import type { Evidence, Report } from '@lichthof/domain/moderation/reports';
import { getTargetContent, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { getProfileRef } from '@lichthof/functions/accounts/references';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { toAttachment } from '@lichthof/functions/media/attachments';
import { THUMBNAIL_CONTENT_TYPE } from '@lichthof/functions/media/processUpload';
import { getFilePath, getMediaRef } from '@lichthof/functions/media/references';
import type { Services } from '@lichthof/functions/services/services';
import { getCaseRef } from './references';

/** Returns null if the file was deleted meanwhile. The copy is unattached, so it is purged unless a report attaches it. */
async function copyFile({ firestore, fileStore, clock }: Services, sourceKey: string): Promise<Attachment | null> {
  const [snapshot, original, thumbnail] = await Promise.all([
    getMediaRef(firestore, sourceKey).get(),
    fileStore.get(getFilePath(sourceKey, 'original')),
    fileStore.get(getFilePath(sourceKey, 'thumbnail')),
  ]);
  const source = snapshot.data();
  if (!source || !original) return null;

  const key = randomUUID();
  await getMediaRef(firestore, key).create({
    ...source,
    id: key,
    ownerId: null,
    kind: 'evidence',
    attachedTo: null,
    audience: { type: 'moderators' },
    hidden: false,
    createdAtMs: clock.getTimeMs(),
  });
  await Promise.all([
    fileStore.put(getFilePath(key, 'original'), original, source.contentType),
    thumbnail && fileStore.put(getFilePath(key, 'thumbnail'), thumbnail, THUMBNAIL_CONTENT_TYPE),
  ]);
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

/** Clears `purgeAt` last, so that the next run completes an interrupted one. */
async function purgeCase(firestore: Firestore, caseId: string): Promise<void> {
  await forEachPage<Report>(firestore, getCaseReportsQuery(caseId), (reports) => {
    const batch = firestore.batch();
    for (const report of reports) {
      batch.delete(report.ref);
      for (const { key } of report.data().evidence.files) batch.delete(getMediaRef(firestore, key));
    }
    return batch.commit();
  });
  await getCaseRef(firestore, caseId).update(toStoredFields({ evidence: null, details: '', purgeAtMs: null }));
}

/** Deletes the reports and evidence of each case whose retention has ended. The decision stays revertible. */
export function purgeEvidence({ firestore, clock }: Services): Promise<void> {
  return forEachPage(firestore, getExpiredCasesQuery(clock.getTimeMs()), (cases) =>
    Promise.all(cases.map(({ id }) => purgeCase(firestore, id))),
  );
}
