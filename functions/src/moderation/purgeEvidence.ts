import type { Firestore } from 'firebase-admin/firestore';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import { getCaseReportsQuery, getExpiredCasesQuery } from '@lichthof/domain/moderation/queries';
import type { Report } from '@lichthof/domain/moderation/reports';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { getMediaRef } from '@lichthof/functions/media/references';
import type { Services } from '@lichthof/functions/services/services';
import { getCaseRef } from './references';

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
