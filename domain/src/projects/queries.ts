import { createEqualityFilters, createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';
import { DECISIONS } from './applications';
import { getSkillKey } from './skills';

export interface ProjectFilter {
  institutionId?: string;
  skill?: string;
}

export function getOpenProjectsQuery({ institutionId, skill }: ProjectFilter): QuerySpec {
  const filters = createEqualityFilters({ hidden: false, status: 'open', institutionId });
  if (skill !== undefined) filters.push(['skillKeys', 'array-contains', getSkillKey(skill)]);
  return { collection: 'projects', filters, orderBy: ['createdAtMs', 'desc'] };
}

/** Includes hidden projects, so the rules allow it only for the owner. */
export function getOwnProjectsQuery(ownerId: string): QuerySpec {
  return { collection: 'projects', filters: createEqualityFilters({ ownerId }), orderBy: ['createdAtMs', 'desc'] };
}

export function getVisibleOwnerProjectsQuery(ownerId: string): QuerySpec {
  return { ...getOwnProjectsQuery(ownerId), filters: createEqualityFilters({ hidden: false, ownerId }) };
}

export function getOwnApplicationsQuery(applicantId: string): QuerySpec {
  return {
    collection: 'applications',
    filters: createEqualityFilters({ applicantId }),
    orderBy: ['createdAtMs', 'desc'],
  };
}

/** The rules allow a query of a project's applications only with the filters on `hidden` and `ownerId`. */
export function getVisiblePendingApplicationsQuery(projectId: string, ownerId: string): QuerySpec {
  const filters = createEqualityFilters({ hidden: false, ownerId, projectId, state: 'pending' });
  return { collection: 'applications', filters, orderBy: ['createdAtMs', 'asc'] };
}

export function getVisibleDecidedApplicationsQuery(projectId: string, ownerId: string): QuerySpec {
  const filters = createEqualityFilters({ hidden: false, ownerId, projectId });
  return {
    collection: 'applications',
    filters: [...filters, ['state', 'in', DECISIONS]],
    orderBy: ['decidedAtMs', 'desc'],
  };
}

export function getAllPendingApplicationsQuery(projectId: string): QuerySpec {
  return { collection: 'applications', filters: createEqualityFilters({ projectId, state: 'pending' }) };
}

export function getAcceptedWithoutChatQuery(projectId: string): QuerySpec {
  const filters = createEqualityFilters({ projectId, state: 'accepted' });
  return { collection: 'applications', filters: [...filters, ['teamChatId', '==', null]] };
}

export function getOutdatedApplicationsQuery(projectId: string, projectVersion: number): QuerySpec {
  return {
    collection: 'applications',
    filters: [
      ['projectId', '==', projectId],
      ['projectVersion', '<', projectVersion],
    ],
    orderBy: ['projectVersion', 'asc'],
  };
}

export function getAllApplicationsQuery(projectId: string): QuerySpec {
  return createFieldQuery('applications', 'projectId', '==', projectId);
}
