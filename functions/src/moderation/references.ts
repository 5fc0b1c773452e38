import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { LogEntry, ModerationCase } from '@lichthof/domain/moderation/cases';
import type { Report } from '@lichthof/domain/moderation/reports';
import type { TargetRef } from '@lichthof/domain/moderation/targets';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

/** The document `reportedTargets/{targetType}_{targetId}`. Its id admits one open case per target. */
interface ReportedTarget {
  caseId: string;
  reporterIds: string[];
  /** Lets a suspension reach an owner who deletes their account. The case cannot hold it, because moderators read that. */
  ownerAddressId?: string | null;
}

export function getReportRef(firestore: Firestore, reportId: string): DocumentReference<Report> {
  return getDocumentRef(firestore, 'reports', reportId);
}

export function getCaseRef(firestore: Firestore, caseId: string): DocumentReference<ModerationCase> {
  return getDocumentRef(firestore, 'moderationCases', caseId);
}

export function getLogEntryRef(firestore: Firestore, entryId: string): DocumentReference<LogEntry> {
  return getDocumentRef(firestore, 'moderationLog', entryId);
}

export function getReportedTargetRef(
  firestore: Firestore,
  { targetType, targetId }: TargetRef,
): DocumentReference<ReportedTarget> {
  return getDocumentRef(firestore, 'reportedTargets', `${targetType}_${targetId}`);
}
