import { toStoredFields } from '@lichthof/domain/core/storedFields';
import {
  checkResolution,
  getPurgeTimeMs,
  getRequestedMeasures,
  resolveReportRequestSchema,
  REVERSALS,
  revertMeasureRequestSchema,
  type Measure,
  type ResolveReportResult,
  type RevertMeasureResult,
} from '@lichthof/domain/moderation/cases';
import { defineOperation } from '@lichthof/functions/core/operation';
import { logAction, notifyOwner, readCaseContext, type CaseContext } from './caseContext';
import { setTargetHidden } from './hiding';
import { getCaseRef, getReportedTargetRef, getReportRef } from './references';
import { applySuspension, getOtherSuspensions, liftSuspension, readSuspensionSubject } from './suspensions';

/** Returns false if the item is deleted or already hidden. */
async function hideContent(context: CaseContext, explanation: string): Promise<boolean> {
  const { firestore, site, transaction, moderationCase } = context;
  if (!(await setTargetHidden(firestore, transaction, moderationCase, true))) return false;
  notifyOwner(context, {
    type: 'contentHidden',
    targetType: moderationCase.targetType,
    explanation,
    contactEmail: site.operator.email,
  });
  return true;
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
      const subject = measures.includes('suspend') ? await readSuspensionSubject(context) : null;
      if (subject?.userId === moderator.id) return { status: 'ownCase' };

      const activeMeasures: Measure[] = [];
      if (measures.includes('hide') && (await hideContent(context, explanation))) activeMeasures.push('hide');
      if (subject) {
        applySuspension(context, subject, explanation);
        activeMeasures.push('suspend');
      }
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
