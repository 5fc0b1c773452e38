import type { Transaction } from 'firebase-admin/firestore';
import type { Suspension, User } from '@lichthof/domain/accounts/users';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import {
  checkResolution,
  getPurgeTimeMs,
  getRequestedMeasures,
  resolveReportRequestSchema,
  REVERSALS,
  revertMeasureRequestSchema,
  type LoggedAction,
  type Measure,
  type ModerationCase,
  type ResolveReportResult,
  type RevertMeasureResult,
} from '@lichthof/domain/moderation/cases';
import type { NoticeEvent } from '@lichthof/domain/moderation/notices';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { defineOperation } from '@lichthof/functions/core/operation';
import { addNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { setTargetHidden } from './hiding';
import { buildNotice, getExcerpt } from './notices';
import { getCaseRef, getLogEntryRef, getReportedTargetRef, getReportRef } from './references';

/** One moderator's transaction on one case. */
interface CaseContext extends Services {
  transaction: Transaction;
  moderatorId: string;
  moderationCase: ModerationCase;
  /** Null if the account is deleted or being deleted. */
  owner: User | null;
}

async function readCaseContext(
  services: Services,
  transaction: Transaction,
  moderatorId: string,
  caseId: string,
): Promise<CaseContext | null> {
  const moderationCase = (await transaction.get(getCaseRef(services.firestore, caseId))).data();
  if (!moderationCase) return null;
  const { ownerId } = moderationCase;
  const user = ownerId === null ? undefined : (await transaction.get(getUserRef(services.firestore, ownerId))).data();
  return {
    ...services,
    transaction,
    moderatorId,
    moderationCase,
    owner: user && user.status !== 'deleted' ? user : null,
  };
}

function logAction(
  { firestore, clock, transaction, moderatorId, moderationCase }: CaseContext,
  action: LoggedAction,
  explanation = '',
): void {
  const { id: caseId, targetType, targetId } = moderationCase;
  const id = `${caseId}_${action}`;
  transaction.create(getLogEntryRef(firestore, id), {
    id,
    caseId,
    targetType,
    targetId,
    moderatorId,
    action,
    explanation,
    createdAtMs: clock.getTimeMs(),
  });
}

function notifyOwner({ firestore, clock, transaction, moderationCase, owner }: CaseContext, event: NoticeEvent): void {
  if (!owner) return;
  const fields = {
    sourceId: moderationCase.id,
    userId: owner.id,
    excerpt: getExcerpt(moderationCase),
    createdAtMs: clock.getTimeMs(),
  };
  addNotification(firestore, transaction, buildNotice(event, fields));
}

/** An account is suspended while any case suspends it. */
function writeSuspensions({ firestore, transaction }: CaseContext, userId: string, suspensions: Suspension[]): void {
  transaction.update(getUserRef(firestore, userId), {
    suspensions,
    status: suspensions.length > 0 ? 'suspended' : 'active',
  });
}

/** Returns the measures that took effect. A deleted item cannot be hidden, nor a deleted account suspended. */
async function applyMeasures(context: CaseContext, measures: Measure[], explanation: string): Promise<Measure[]> {
  const { firestore, site, transaction, moderationCase, owner } = context;
  const statement = { explanation, contactEmail: site.operator.email };
  const activeMeasures: Measure[] = [];
  if (measures.includes('hide') && (await setTargetHidden(firestore, transaction, moderationCase, true))) {
    notifyOwner(context, { type: 'contentHidden', targetType: moderationCase.targetType, ...statement });
    activeMeasures.push('hide');
  }
  if (measures.includes('suspend') && owner) {
    writeSuspensions(context, owner.id, [...(owner.suspensions ?? []), { caseId: moderationCase.id, explanation }]);
    notifyOwner(context, { type: 'accountSuspended', ...statement });
    activeMeasures.push('suspend');
  }
  return activeMeasures;
}

/** Decides the case of a report. `onModerationLogged` then closes its other reports and tells the reporters. */
export const resolveReport = defineOperation(
  { schema: resolveReportRequestSchema, access: 'moderator' },
  (services, moderator, request) =>
    services.firestore.runTransaction(async (transaction): Promise<ResolveReportResult> => {
      const { firestore, clock } = services;
      const reportRef = getReportRef(firestore, request.reportId);
      const report = (await transaction.get(reportRef)).data();
      const context = report && (await readCaseContext(services, transaction, moderator.id, report.caseId));
      if (!context) return { status: 'notFound' };
      const finalResult = checkResolution(context.moderationCase, moderator.id, request);
      if (finalResult) return finalResult;

      const { action } = request;
      const explanation = request.explanation ?? '';
      const measures = getRequestedMeasures(request);
      const activeMeasures = await applyMeasures(context, measures, explanation);
      const state = action === 'dismiss' ? 'dismissed' : 'actioned';
      const decidedAtMs = clock.getTimeMs();
      const decision = {
        state,
        action,
        explanation,
        activeMeasures,
        decidedAtMs,
        purgeAtMs: getPurgeTimeMs(decidedAtMs),
      };
      transaction
        .update(getCaseRef(firestore, report.caseId), toStoredFields(decision))
        .update(reportRef, { state })
        .delete(getReportedTargetRef(firestore, report));
      for (const loggedAction of new Set([...measures, action])) logAction(context, loggedAction, explanation);
      return { status: 'ok' };
    }),
);

async function restoreContent(context: CaseContext): Promise<void> {
  const { firestore, transaction, moderationCase } = context;
  if (await setTargetHidden(firestore, transaction, moderationCase, false)) {
    notifyOwner(context, { type: 'contentRestored', targetType: moderationCase.targetType });
  }
}

function getOtherSuspensions({ owner, moderationCase }: CaseContext): Suspension[] {
  return owner?.suspensions?.filter(({ caseId }) => caseId !== moderationCase.id) ?? [];
}

function liftSuspension(context: CaseContext): void {
  if (!context.owner) return;
  const suspensions = getOtherSuspensions(context);
  writeSuspensions(context, context.owner.id, suspensions);
  if (suspensions.length === 0) notifyOwner(context, { type: 'suspensionLifted' });
}

/** Restores hidden content or lifts a suspension. */
export const revertMeasure = defineOperation(
  { schema: revertMeasureRequestSchema, access: 'moderator' },
  (services, moderator, { caseId, measure }) =>
    services.firestore.runTransaction(async (transaction): Promise<RevertMeasureResult> => {
      const context = await readCaseContext(services, transaction, moderator.id, caseId);
      if (!context) return { status: 'notFound' };
      const { ownerId, activeMeasures } = context.moderationCase;
      if (ownerId === moderator.id) return { status: 'ownCase' };

      if (activeMeasures.includes(measure)) {
        if (measure === 'hide') await restoreContent(context);
        else liftSuspension(context);
        transaction.update(getCaseRef(services.firestore, caseId), {
          activeMeasures: activeMeasures.filter((activeMeasure) => activeMeasure !== measure),
        });
        logAction(context, REVERSALS[measure]);
      }
      return { status: 'ok', isStillSuspended: measure === 'suspend' && getOtherSuspensions(context).length > 0 };
    }),
);
