import { getProjectSummary, type Project } from '@lichthof/domain/projects/projects';
import { getAllApplicationsQuery, getOutdatedApplicationsQuery } from '@lichthof/domain/projects/queries';
import { deleteAll, forEachPage } from '@lichthof/functions/core/firestore';
import { retryOnConflict } from '@lichthof/functions/core/retryOnConflict';
import type { Services } from '@lichthof/functions/services/services';
import { declinePendingApplications } from './decisions';
import { getProjectRef } from './references';
import { addAcceptedToTeamChat } from './teamChat';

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
