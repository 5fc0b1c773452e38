import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { addReport, createCase } from '@lichthof/domain/moderation/cases';
import { createReportRequestSchema, type CreateReportResult, type Report } from '@lichthof/domain/moderation/reports';
import { getTargetOwnerId } from '@lichthof/domain/moderation/targets';
import { getAddressId, getUserRef } from '@lichthof/functions/accounts/references';
import { isRepeatedRequest } from '@lichthof/functions/core/idempotency';
import { defineOperation } from '@lichthof/functions/core/operation';
import { getMediaRef } from '@lichthof/functions/media/references';
import { collectEvidence } from './evidence';
import { getCaseRef, getReportedTargetRef, getReportRef } from './references';
import { fetchVisibleTarget } from './targets';

async function fetchAddressId(firestore: Firestore, userId: string | null): Promise<string | null> {
  const email = userId === null ? undefined : (await getUserRef(firestore, userId).get()).data()?.email;
  return email ? getAddressId(email) : null;
}

/** Adds the report to the open case of its target, or opens one. */
async function storeReport(
  firestore: Firestore,
  transaction: Transaction,
  fields: Omit<Report, 'caseId'>,
  ownerAddressId: string | null,
): Promise<void> {
  const reportedTargetRef = getReportedTargetRef(firestore, fields);
  const reportedTarget = (await transaction.get(reportedTargetRef)).data() ?? {
    caseId: fields.id,
    reporterIds: [] as string[],
    ownerAddressId,
  };
  const { caseId, reporterIds } = reportedTarget;
  if (reporterIds.includes(fields.reporterId)) return;
  const caseRef = getCaseRef(firestore, caseId);
  const openCase = reporterIds.length > 0 ? (await transaction.get(caseRef)).data() : undefined;

  const report = { ...fields, caseId };
  const reportRef = getReportRef(firestore, report.id);
  if (openCase) transaction.update(caseRef, addReport(openCase, report));
  else transaction.create(caseRef, createCase(report));
  transaction
    .create(reportRef, report)
    .set(reportedTargetRef, { ...reportedTarget, reporterIds: [...reporterIds, report.reporterId] });
  for (const { key } of report.evidence.files)
    transaction.update(getMediaRef(firestore, key), { attachedTo: reportRef.path });
}

/** A member has one report per open case, so a second one changes nothing even with a new `id`. */
export const createReport = defineOperation(
  { schema: createReportRequestSchema, rateLimit: 'reports' },
  async (services, user, request): Promise<CreateReportResult> => {
    const { firestore, clock } = services;
    const [isRepeated, reportedTarget, target] = await Promise.all([
      isRepeatedRequest(firestore, getReportRef(firestore, request.id), 'reporterId', user.id),
      getReportedTargetRef(firestore, request).get(),
      fetchVisibleTarget(firestore, user, request),
    ]);
    if (isRepeated || reportedTarget.data()?.reporterIds.includes(user.id)) return { status: 'ok' };
    if (!target) return { status: 'notFound' };
    const ownerId = getTargetOwnerId(target, user.id);
    if (ownerId === user.id) return { status: 'ownContent' };

    const [evidence, ownerAddressId] = await Promise.all([
      collectEvidence(services, target, ownerId),
      fetchAddressId(firestore, ownerId),
    ]);
    const report: Omit<Report, 'caseId'> = {
      ...request,
      details: request.details ?? '',
      reporterId: user.id,
      evidence,
      state: 'open',
      createdAtMs: clock.getTimeMs(),
    };
    await firestore.runTransaction((transaction) => storeReport(firestore, transaction, report, ownerAddressId));
    return { status: 'ok' };
  },
);
