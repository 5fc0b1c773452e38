import type { CaseAction, ModerationCase } from '@lichthof/domain/moderation/cases';
import { getCaseReportsQuery } from '@lichthof/domain/moderation/queries';
import type { Report } from '@lichthof/domain/moderation/reports';
import { getProfileRef } from '@lichthof/functions/accounts/references';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { createNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { syncNotifications } from './hiding';
import { buildNotice } from './notices';
import { getCaseRef, getLogEntryRef, getReportRef } from './references';

async function closeReport({ firestore, clock, site }: Services, { id, reporterId }: Report, state: ModerationCase['state'], action: CaseAction): Promise<void> {
  await getReportRef(firestore, id).update({ state });
  const hasAccount = (await getProfileRef(firestore, reporterId).get()).exists;
  if (!hasAccount) return;
  const fields = { sourceId: id, userId: reporterId, createdAtMs: clock.getTimeMs() };
  await createNotification(firestore, buildNotice({ type: 'reportResolved', action, contactEmail: site.operator.email }, fields));
}

/** Does the part of a logged action that grows with the number of reports and notifications. */
export async function completeAction(services: Services, entryId: string): Promise<void> {
  const { firestore } = services;
  const entry = (await getLogEntryRef(firestore, entryId).get()).data();
  const moderationCase = entry && (await getCaseRef(firestore, entry.caseId).get()).data();
  if (!moderationCase) return;
  const { id, state, action } = moderationCase;
  if (entry.action === 'hide' || entry.action === 'restore') await syncNotifications(firestore, entry);
  if (entry.action !== action) return;
  await forEachPage<Report>(firestore, getCaseReportsQuery(id), (reports) =>
    Promise.all(reports.map((report) => closeReport(services, report.data(), state, action))),
  );
}
