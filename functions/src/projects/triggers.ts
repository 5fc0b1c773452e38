import { GROUP_NAME_MAX_LENGTH } from '@lichthof/domain/chat/groups';
import { truncateText } from '@lichthof/domain/core/text';
import type { Application } from '@lichthof/domain/projects/applications';
import { getProjectSummary, getTeamChatId, type Project } from '@lichthof/domain/projects/projects';
import {
  getAcceptedWithoutChatQuery,
  getAllApplicationsQuery,
  getOutdatedApplicationsQuery,
} from '@lichthof/domain/projects/queries';
import { ensureGroupMembers } from '@lichthof/functions/chat/groups';
import { deleteAll, forEachPage, ignoreStaleTarget } from '@lichthof/functions/core/firestore';
import { retryOnConflict } from '@lichthof/functions/core/retryOnConflict';
import type { Services } from '@lichthof/functions/services/services';
import { declinePendingApplications } from './decisions';
import { getProjectRef } from './references';

/** Marks each added application, so that a later run does not bring back a member who has left the chat. */
function addAcceptedToTeamChat(services: Services, project: Project): Promise<void> {
  const { firestore } = services;
  const teamChatId = getTeamChatId(project.id);
  return forEachPage<Application>(firestore, getAcceptedWithoutChatQuery(project.id), async (documents) => {
    await ensureGroupMembers(services, {
      id: teamChatId,
      name: truncateText(project.title, GROUP_NAME_MAX_LENGTH),
      adminId: project.ownerId,
      memberIds: [project.ownerId, ...documents.map((document) => document.data().applicantId)],
      contextRef: { type: 'project', id: project.id },
    });
    const batch = firestore.batch().update(getProjectRef(firestore, project.id), { teamChatId });
    for (const { ref } of documents) batch.update(ref, { teamChatId });
    await batch.commit().catch(ignoreStaleTarget);
  });
}

/** The precondition keeps a slow run from overwriting the summary of a newer version. */
function refreshProjectSummaries({ firestore }: Services, project: Project): Promise<void> {
  const changes = { project: getProjectSummary(project), projectVersion: project.version };
  return retryOnConflict(() =>
    forEachPage(firestore, getOutdatedApplicationsQuery(project.id, project.version), (documents) => {
      const batch = firestore.batch();
      for (const { ref, updateTime } of documents) batch.update(ref, changes, { lastUpdateTime: updateTime });
      return batch.commit();
    }),
  );
}

/** Brings the applications in line with the current project. Each step reads only those that it must change. */
export async function syncApplications(services: Services, projectId: string): Promise<void> {
  const project = (await getProjectRef(services.firestore, projectId).get()).data();
  if (!project) return;
  await addAcceptedToTeamChat(services, project);
  await refreshProjectSummaries(services, project);
  if (project.status === 'closed') await declinePendingApplications(services, projectId);
}

export function deleteProjectApplications({ firestore }: Services, projectId: string): Promise<void> {
  return deleteAll(firestore, getAllApplicationsQuery(projectId));
}
