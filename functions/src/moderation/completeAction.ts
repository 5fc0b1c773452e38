import type { Firestore } from 'firebase-admin/firestore';
import type { CaseAction, ModerationCase } from '@lichthof/domain/moderation/cases';
import {
  getCaseReportsQuery,
  getMemberAddressQuery,
  getSuspendingCasesQuery,
} from '@lichthof/domain/moderation/queries';
import type { Report } from '@lichthof/domain/moderation/reports';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { deleteAll, fetchItems, forEachPage } from '@lichthof/functions/core/firestore';
import { createNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { syncNotifications } from './hiding';
import { buildNotice } from './notices';
import { getCaseRef, getLogEntryRef, getReportRef } from './references';

async function hasAccount(firestore: Firestore, userId: string): Promise<boolean> {
  const user = (await getUserRef(firestore, userId).get()).data();
  return user !== undefined && user.status !== 'deleted';
}

/** The address record of a deleted account bars a new registration, which only a suspension justifies. */
async function releaseAddress(firestore: Firestore, userId: string): Promise<void> {
  if (await hasAccount(firestore, userId)) return;
  const suspendingCases = await fetchItems(firestore, getSuspendingCasesQuery(userId), 1);
  if (suspendingCases.length === 0) await deleteAll(firestore, getMemberAddressQuery(userId));
}

async function closeReport(
  { firestore, clock, site }: Services,
  { id, reporterId }: Report,
  state: ModerationCase['state'],
  action: CaseAction,
): Promise<void> {
  await getReportRef(firestore, id).update({ state });
  if (!(await hasAccount(firestore, reporterId))) return;
  const fields = { sourceId: id, userId: reporterId, createdAtMs: clock.getTimeMs() };
  await createNotification(
    firestore,
    buildNotice({ type: 'reportResolved', action, contactEmail: site.operator.email }, fields),
  );
}

/** Does the part of a logged action that needs queries, which a transaction should not hold. */
export async function completeAction(services: Services, entryId: string): Promise<void> {
  const { firestore } = services;
  const entry = (await getLogEntryRef(firestore, entryId).get()).data();
  const moderationCase = entry && (await getCaseRef(firestore, entry.caseId).get()).data();
  if (!moderationCase) return;
  const { id, ownerId, state, action } = moderationCase;
  if (entry.action === 'hide' || entry.action === 'restore') await syncNotifications(firestore, entry);
  if (entry.action === 'liftSuspension' && ownerId !== null) await releaseAddress(firestore, ownerId);
  if (entry.action !== action) return;
  await forEachPage<Report>(firestore, getCaseReportsQuery(id), (reports) =>
    Promise.all(reports.map((report) => closeReport(services, report.data(), state, action))),
  );
}
