import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type {
  LogEntry,
  ModerationCase,
  ResolveReportRequest,
  RevertMeasureRequest,
} from '@lichthof/domain/moderation/cases';
import {
  getCaseLogQuery,
  getCaseReportsQuery,
  getDecidedCasesQuery,
  getOpenCasesQuery,
} from '@lichthof/domain/moderation/queries';
import type { CreateReportRequest, Report } from '@lichthof/domain/moderation/reports';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import { createReport, resolveReport, revertMeasure } from '@/api/moderation';
import { i18n } from '@/i18n/i18n';
import type { ListState } from '@/queries/core/listState';
import { useLiveList } from '@/queries/core/useLiveList';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/toast';

const moderationKeys = {
  getOpenCasesKey: () => ['moderation', 'open'] as const,
  getDecidedCasesKey: () => ['moderation', 'decided'] as const,
  getCaseKey: (caseId: string) => ['moderation', 'case', caseId] as const,
  getReportsKey: (caseId: string) => ['moderation', 'reports', caseId] as const,
  getLogKey: (caseId: string) => ['moderation', 'log', caseId] as const,
  getNoticeKey: (notificationId: string) => ['moderation', 'notice', notificationId] as const,
};

// No list here passes `getOwnerId`: a moderator's own blocks must not remove a case from the queue.
export function useOpenCases(): ListState<ModerationCase> {
  return useLiveList({ queryKey: moderationKeys.getOpenCasesKey(), spec: getOpenCasesQuery() });
}

export function useDecidedCases(isEnabled: boolean): ListState<ModerationCase> {
  return useLiveList({ queryKey: moderationKeys.getDecidedCasesKey(), spec: getDecidedCasesQuery(), isEnabled });
}

export function useCase(caseId: string): ModerationCase | null | undefined {
  return useLiveDocument(`moderationCases/${caseId}`, { queryKey: moderationKeys.getCaseKey(caseId) });
}

export function useCaseReports(caseId: string): ListState<Report> {
  return useLiveList({ queryKey: moderationKeys.getReportsKey(caseId), spec: getCaseReportsQuery(caseId) });
}

/** A case has at most four entries, so the first page is the whole log. */
export function useCaseLog(caseId: string): LogEntry[] {
  return useLiveList<LogEntry>({ queryKey: moderationKeys.getLogKey(caseId), spec: getCaseLogQuery(caseId) }).items;
}

export function useNotice(notificationId: string): InboxEntry | null | undefined {
  return useLiveDocument(`notifications/${notificationId}`, { queryKey: moderationKeys.getNoticeKey(notificationId) });
}

export function useCreateReport(): UseMutationResult<void, Error, CreateReportRequest> {
  const { backend } = useServices();
  return useMutation({ meta: { hasInlineError: true }, mutationFn: (request) => createReport(backend, request) });
}

export function useResolveReport(meta: {
  hasInlineError: boolean;
}): UseMutationResult<void, Error, ResolveReportRequest> {
  const { backend } = useServices();
  return useMutation({ meta, mutationFn: (request) => resolveReport(backend, request) });
}

export function useRevertMeasure(): UseMutationResult<{ isStillSuspended: boolean }, Error, RevertMeasureRequest> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (request) => revertMeasure(backend, request),
    onSuccess({ isStillSuspended }) {
      if (isStillSuspended) showToast(i18n.t('moderation.liftSuspension.stillSuspended'));
    },
  });
}
