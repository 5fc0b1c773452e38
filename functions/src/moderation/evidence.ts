import type { Firestore } from 'firebase-admin/firestore';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import { isImage, type Attachment } from '@lichthof/domain/media/media';
import { getCaseReportsQuery, getExpiredCasesQuery } from '@lichthof/domain/moderation/queries';
import type { Evidence, Report } from '@lichthof/domain/moderation/reports';
import { getTargetContent, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { getProfileRef } from '@lichthof/functions/accounts/references';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { toAttachment } from '@lichthof/functions/media/attachments';
import { getFilePath, getMediaRef } from '@lichthof/functions/media/references';
import { storeMedia } from '@lichthof/functions/media/storeMedia';
import type { Services } from '@lichthof/functions/services/services';
import { getCaseRef } from './references';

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
