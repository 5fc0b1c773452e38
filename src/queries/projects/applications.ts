import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  getApplicationId,
  type Application,
  type ApplyRequest,
  type Decision,
} from '@lichthof/domain/projects/applications';
import type { Project } from '@lichthof/domain/projects/projects';
import {
  getOwnApplicationsQuery,
  getVisibleDecidedApplicationsQuery,
  getVisiblePendingApplicationsQuery,
} from '@lichthof/domain/projects/queries';
import { applyToProject, decideApplication } from '@/api/projects';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useLiveList } from '@/queries/core/useLiveList';
import { useLiveDocument } from '@/queries/core/useLiveQuery';
import { playHaptic } from '@/services/haptics';
import { useServices } from '@/services/services';
import { saveTextDraft } from '@/stores/textDrafts';

const applicationKeys = {
  getOwnListKey: () => ['applications', 'list', 'own'] as const,
  getPendingListKey: (projectId: string) => ['applications', 'list', 'pending', projectId] as const,
  getDecidedListKey: (projectId: string) => ['applications', 'list', 'decided', projectId] as const,
  getDetailKey: (applicationId: string) => ['applications', 'detail', applicationId] as const,
};

const getProjectOwnerId = (application: Application): string => application.ownerId;
const getApplicantId = (application: Application): string => application.applicantId;

export function getPitchDraftKey(projectId: string): string {
  return `pitch:${projectId}`;
}

export function useOwnApplications(isEnabled: boolean): ListState<Application> {
  const spec = getOwnApplicationsQuery(useAccount().id);
  return useLiveList({ queryKey: applicationKeys.getOwnListKey(), spec, getOwnerId: getProjectOwnerId, isEnabled });
}

/** Returns the member's application to a project, null if there is none, or undefined while that is unknown. */
export function useOwnApplication(projectId: string): Application | null | undefined {
  const applicationId = getApplicationId(projectId, useAccount().id);
  return useLiveDocument<Application>(`applications/${applicationId}`, {
    queryKey: applicationKeys.getDetailKey(applicationId),
    onValue(application) {
      // The listener also sees an application whose response was lost.
      if (application) saveTextDraft(getPitchDraftKey(projectId), '');
    },
  });
}

/** Returns the pending applications, oldest first, followed by the decided ones, latest decision first. */
export function useReceivedApplications({ id, ownerId }: Project): ListState<Application> {
  const pending = useLiveList({
    queryKey: applicationKeys.getPendingListKey(id),
    spec: getVisiblePendingApplicationsQuery(id, ownerId),
    getOwnerId: getApplicantId,
  });
  const decided = useLiveList({
    queryKey: applicationKeys.getDecidedListKey(id),
    spec: getVisibleDecidedApplicationsQuery(id, ownerId),
    getOwnerId: getApplicantId,
  });
  if (pending.status !== 'ready' || pending.nextPageStatus !== 'none') return pending;

  // The two listeners report a decision one after the other, so an application can briefly be in both lists.
  const decidedIds = new Set(decided.items.map((application) => application.id));
  return {
    ...decided,
    items: [...pending.items.filter((application) => !decidedIds.has(application.id)), ...decided.items],
  };
}

export function useApplyToProject(): UseMutationResult<void, Error, ApplyRequest> {
  const { backend } = useServices();
  return useMutation({ meta: { hasInlineError: true }, mutationFn: (request) => applyToProject(backend, request) });
}

export function useDecideApplication(): UseMutationResult<void, Error, { applicationId: string; decision: Decision }> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: ({ applicationId, decision }) => decideApplication(backend, applicationId, decision),
    onSuccess(_result, { decision }) {
      if (decision === 'accepted') playHaptic('success');
    },
  });
}
