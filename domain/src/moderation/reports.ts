import { z } from 'zod/v3';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { createTextSchema } from '@lichthof/domain/core/text';
import type { Attachment } from '@lichthof/domain/media/media';
import { TARGET_TYPES, type TargetRef } from './targets';

export const REPORT_REASONS = ['spam', 'fraud', 'harassment', 'illegal', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export const REPORT_DETAILS_MAX_LENGTH = 1000;

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, { message: 'reasonRequired' }),
  details: createTextSchema({ min: 0, max: REPORT_DETAILS_MAX_LENGTH }).nullish(),
});

export const createReportRequestSchema = reportFieldsSchema
  .extend({ id: newIdSchema, targetType: z.enum(TARGET_TYPES), targetId: idSchema })
  .strict();
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;
export type CreateReportResult = OkResult | NotFoundResult | { status: 'ownContent' };

/** The item as the reporter saw it. Neither an edit nor a deletion changes this copy. */
export interface Evidence {
  /** Null if the owner's account was deleted before the report. */
  owner: { id: string; displayName: string; institutionName: string } | null;
  title: string;
  text: string;
  /** Copies that only moderators can download. */
  files: Attachment[];
}

export type ReportState = 'open' | 'actioned' | 'dismissed';

/** The document `reports/{id}`. It identifies the reporter by id only. */
export interface Report extends TargetRef {
  id: string;
  caseId: string;
  reporterId: string;
  reason: ReportReason;
  details: string;
  evidence: Evidence;
  state: ReportState;
  createdAtMs: number;
}

/** Compares the texts and the file sizes, because each report has its own copies with their own keys. */
export function isSameEvidence(a: Evidence, b: Evidence): boolean {
  const [first, second] = [a, b].map(({ title, text, files }) =>
    JSON.stringify([title, text, files.map((file) => file.byteCount)]),
  );
  return first === second;
}
