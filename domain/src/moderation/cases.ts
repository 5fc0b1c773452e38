import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { createTextSchema } from '@lichthof/domain/core/text';
import type { Evidence, Report, ReportReason, ReportState } from './reports';
import type { TargetRef } from './targets';

export const EXPLANATION_MAX_LENGTH = 1000;
const EVIDENCE_RETENTION_MONTH_COUNT = 6;

const measureSchema = z.enum(['hide', 'suspend']);
/** An action that affects a member and can be reverted. */
export type Measure = z.infer<typeof measureSchema>;
export type CaseAction = Measure | 'dismiss';

export const measureFieldsSchema = z.object({
  explanation: createTextSchema({ min: 1, max: EXPLANATION_MAX_LENGTH }),
  /** Hides the reported item together with a suspension. */
  alsoHide: z.boolean().optional(),
});

export const resolveReportRequestSchema = z.discriminatedUnion('action', [
  measureFieldsSchema.extend({ reportId: idSchema, action: measureSchema }).strict(),
  z
    .object({
      reportId: idSchema,
      action: z.literal('dismiss'),
      explanation: createTextSchema({ min: 0, max: EXPLANATION_MAX_LENGTH }).nullish(),
    })
    .strict(),
]);
export type ResolveReportRequest = z.infer<typeof resolveReportRequestSchema>;
export type ResolveReportResult =
  OkResult | NotFoundResult | { status: 'ownCase' | 'caseDecided' | 'measureUnavailable' };

export const revertMeasureRequestSchema = z.object({ caseId: idSchema, measure: measureSchema }).strict();
export type RevertMeasureRequest = z.infer<typeof revertMeasureRequestSchema>;
export type RevertMeasureResult = (OkResult & { isStillSuspended: boolean }) | NotFoundResult | { status: 'ownCase' };

/** The document `moderationCases/{id}`: the reports about one target up to one decision. */
export interface ModerationCase extends TargetRef {
  /** The id of its first report. */
  id: string;
  ownerId: string | null;
  state: ReportState;
  reasons: ReportReason[];
  reportCount: number;
  /** The first details that a reporter wrote. Empty after the purge. */
  details: string;
  /** The evidence of the first report. Null after the purge. */
  evidence: Evidence | null;
  action: CaseAction | null;
  explanation: string;
  /** The measures that took effect and have not been reverted. */
  activeMeasures: Measure[];
  createdAtMs: number;
  decidedAtMs: number | null;
  /** Null before the decision and after the purge. */
  purgeAtMs: number | null;
}

export const REVERSALS = { hide: 'restore', suspend: 'liftSuspension' } as const;
export type LoggedAction = CaseAction | (typeof REVERSALS)[Measure];

/** The document `moderationLog/{caseId}_{action}`. Nothing changes or deletes it. */
export interface LogEntry extends TargetRef {
  id: string;
  caseId: string;
  moderatorId: string;
  action: LoggedAction;
  explanation: string;
  createdAtMs: number;
}

export function createCase({
  id,
  targetType,
  targetId,
  reason,
  details,
  evidence,
  createdAtMs,
}: Report): ModerationCase {
  return {
    id,
    targetType,
    targetId,
    ownerId: evidence.owner?.id ?? null,
    state: 'open',
    reasons: [reason],
    reportCount: 1,
    details,
    evidence,
    action: null,
    explanation: '',
    activeMeasures: [],
    createdAtMs,
    decidedAtMs: null,
    purgeAtMs: null,
  };
}

type ReportSummary = Pick<ModerationCase, 'reasons' | 'reportCount' | 'details'>;

/** Returns the fields of a case that a further report changes. */
export function addReport(
  { reasons, reportCount, details }: ReportSummary,
  report: Pick<Report, 'reason' | 'details'>,
): ReportSummary {
  return {
    reasons: [...new Set([...reasons, report.reason])],
    reportCount: reportCount + 1,
    details: details || report.details,
  };
}

/** A member cannot be hidden, and an item without an owner has nobody to suspend. */
export function getAvailableMeasures({
  targetType,
  ownerId,
}: Pick<ModerationCase, 'targetType' | 'ownerId'>): Measure[] {
  if (targetType === 'user') return ['suspend'];
  return ownerId === null ? ['hide'] : ['hide', 'suspend'];
}

/** Returns whether a moderator can still decide the case or revert one of its measures. */
export function hasPendingActions({ state, activeMeasures }: ModerationCase): boolean {
  return state === 'open' || activeMeasures.length > 0;
}

export function getRequestedMeasures(request: ResolveReportRequest): Measure[] {
  if (request.action === 'dismiss') return [];
  return request.action === 'suspend' && request.alsoHide ? ['hide', 'suspend'] : [request.action];
}

/** Returns the result of a request that changes nothing, or null if the decision can be recorded. */
export function checkResolution(
  moderationCase: Pick<ModerationCase, 'targetType' | 'ownerId' | 'action'>,
  moderatorId: string,
  request: ResolveReportRequest,
): ResolveReportResult | null {
  if (moderationCase.ownerId === moderatorId) return { status: 'ownCase' };
  if (moderationCase.action === request.action) return { status: 'ok' };
  if (moderationCase.action !== null) return { status: 'caseDecided' };
  const availableMeasures = getAvailableMeasures(moderationCase);
  return getRequestedMeasures(request).every((measure) => availableMeasures.includes(measure))
    ? null
    : { status: 'measureUnavailable' };
}

export function getPurgeTimeMs(decidedAtMs: number): number {
  const date = new Date(decidedAtMs);
  return date.setUTCMonth(date.getUTCMonth() + EVIDENCE_RETENTION_MONTH_COUNT);
}
