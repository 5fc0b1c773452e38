import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type {
  Project,
  ProjectFields,
  SetProjectStatusRequest,
  UpdateProjectRequest,
} from '@lichthof/domain/projects/projects';
import {
  getOpenProjectsQuery,
  getOwnProjectsQuery,
  getVisibleOwnerProjectsQuery,
  type ProjectFilter,
} from '@lichthof/domain/projects/queries';
import { deleteContent } from '@/api/content';
import { createProject, setProjectStatus, updateProject } from '@/api/projects';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useEarlierAttempts } from '@/queries/core/useEarlierAttempts';
import { useListedDocument } from '@/queries/core/useListedDocument';
import { useLiveList } from '@/queries/core/useLiveList';
import { refreshPagedLists, replacePagedItem } from '@/queries/core/pagedListCache';
import { usePagedList } from '@/queries/core/usePagedList';
import { useServices } from '@/services/services';

const projectKeys = {
  getListsKey: () => ['projects', 'list'] as const,
  getOpenListKey: (filter: ProjectFilter) => ['projects', 'list', 'open', filter] as const,
  getOwnerListKey: (ownerId: string) => ['projects', 'list', 'owner', ownerId] as const,
  getOwnLiveListKey: () => ['projects', 'own'] as const,
  getDetailKey: (projectId: string) => ['projects', 'detail', projectId] as const,
};

const getOwnerId = (project: Project): string => project.ownerId;

export function useOpenProjects(filter: ProjectFilter): ListState<Project> {
  return usePagedList({ queryKey: projectKeys.getOpenListKey(filter), spec: getOpenProjectsQuery(filter), getOwnerId });
}

/** Returns the open and closed projects on the profile of `userId`. */
export function useOwnerProjects(userId: string): ListState<Project> {
  return usePagedList({
    queryKey: projectKeys.getOwnerListKey(userId),
    spec: getVisibleOwnerProjectsQuery(userId),
    getOwnerId,
  });
}

/** Listens to the member's own projects, so that their application counts stay current. */
export function useOwnProjects(isEnabled: boolean): ListState<Project> {
  const spec = getOwnProjectsQuery(useAccount().id);
  return useLiveList({ queryKey: projectKeys.getOwnLiveListKey(), spec, isEnabled });
}

export function useProject(projectId: string): Project | null | undefined {
  return useListedDocument({
    collection: 'projects',
    id: projectId,
    detailKey: projectKeys.getDetailKey(projectId),
    listsKey: projectKeys.getListsKey(),
    getOwnerId,
  });
}

/** Returns a function for after a change that can move a project into or out of a list. */
function useRefreshProjectLists(): () => void {
  const queryClient = useQueryClient();
  return () => void refreshPagedLists(queryClient, projectKeys.getListsKey());
}

/** Sends every attempt with one id, so a retry after a lost response creates no second project. */
export function useCreateProject(): UseMutationResult<void, Error, ProjectFields> {
  const { backend } = useServices();
  const [projectId] = useState(() => randomUUID());
  const recordAttempt = useEarlierAttempts<ProjectFields>();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(fields) {
      const earlierAttempts = recordAttempt(fields);
      await createProject(backend, { ...fields, id: projectId });
      if (earlierAttempts.length > 0) await updateProject(backend, { ...fields, projectId });
    },
    onSuccess: useRefreshProjectLists(),
  });
}

export function useUpdateProject(): UseMutationResult<void, Error, UpdateProjectRequest> {
  const { backend } = useServices();
  return useMutation({ meta: { hasInlineError: true }, mutationFn: (request) => updateProject(backend, request) });
}

export function useSetProjectStatus(): UseMutationResult<void, Error, SetProjectStatusRequest> {
  const { backend } = useServices();
  const onSuccess = useRefreshProjectLists();
  return useMutation({ mutationFn: (request) => setProjectStatus(backend, request), onSuccess });
}

export function useDeleteProject(projectId: string): UseMutationResult<void, Error, void> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteContent(backend, { targetType: 'project', targetId: projectId }),
    onSuccess() {
      replacePagedItem(queryClient, projectKeys.getListsKey(), projectId, null);
      queryClient.setQueryData(projectKeys.getDetailKey(projectId), null);
    },
  });
}
