import type { WriteBatch } from 'firebase-admin/firestore';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import {
  checkDecision,
  countPending,
  decisionRequestSchema,
  fillRole,
  getApplicationProjectId,
  type Application,
  type Decision,
  type DecisionResult,
} from '@lichthof/domain/projects/applications';
import { getAllPendingApplicationsQuery } from '@lichthof/domain/projects/queries';
import { hasBlockBetween } from '@lichthof/functions/blocking/blocks';
import { assertOwner } from '@lichthof/functions/core/access';
import { fetchItems } from '@lichthof/functions/core/firestore';
import { defineOperation, type Operation } from '@lichthof/functions/core/operation';
import { retryOnConflict } from '@lichthof/functions/core/retryOnConflict';
import { addNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { getStateNotification } from './notifications';
import { getApplicationRef, getProjectRef } from './references';

const DECLINE_PAGE_SIZE = 200;

/** Adds the new state and its notification to `batch`. */
function recordDecision(
  { firestore, clock }: Services,
  batch: WriteBatch,
  application: Application,
  state: Decision,
): void {
  const decidedAtMs = clock.getTimeMs();
  batch.update(getApplicationRef(firestore, application.id), toStoredFields({ state, decidedAtMs }));
  addNotification(firestore, batch, getStateNotification({ ...application, state }, decidedAtMs));
}

/**
 * Every change of an application's state also updates its project. A precondition on the project therefore
 * covers both, provided that the application is read after the project.
 */
function defineDecision(decision: Decision, deciderField: 'ownerId' | 'applicantId'): Operation<DecisionResult> {
  return defineOperation({ schema: decisionRequestSchema }, (services, user, { applicationId }) =>
    retryOnConflict(async (): Promise<DecisionResult> => {
      const { firestore } = services;
      const projectSnapshot = await getProjectRef(firestore, getApplicationProjectId(applicationId)).get();
      const project = projectSnapshot.data();
      const application = (await getApplicationRef(firestore, applicationId).get()).data();
      if (!project || !application) return { status: 'notFound' };
      assertOwner(user, application[deciderField]);
      const finalResult = checkDecision(project.status, application.state, decision);
      if (finalResult) return finalResult;

      const isAcceptance = decision === 'accepted';
      if (isAcceptance && (project.hidden || application.hidden)) return { status: 'notFound' };
      if (isAcceptance && (await hasBlockBetween(firestore, user.id, application.applicantId)))
        return { status: 'blocked' };

      const changes = {
        ...(isAcceptance && fillRole(project)),
        pendingCount: project.pendingCount - countPending([application]),
      };
      const batch = firestore
        .batch()
        .update(projectSnapshot.ref, changes, { lastUpdateTime: projectSnapshot.updateTime });
      recordDecision(services, batch, application, decision);
      await batch.commit();
      return { status: 'ok' };
    }),
  );
}

/** `onProjectUpdated` then adds the applicant to the team chat and, after the last role, declines the others. */
export const acceptApplication = defineDecision('accepted', 'ownerId');
export const declineApplication = defineDecision('declined', 'ownerId');
export const withdrawApplication = defineDecision('withdrawn', 'applicantId');

/** Declines one page if the project is closed, and returns the number of declined applications. */
async function declinePage(services: Services, projectId: string): Promise<number> {
  const { firestore } = services;
  const projectSnapshot = await getProjectRef(firestore, projectId).get();
  const project = projectSnapshot.data();
  if (project?.status !== 'closed') return 0;
  const applications = await fetchItems<Application>(
    firestore,
    getAllPendingApplicationsQuery(projectId),
    DECLINE_PAGE_SIZE,
  );
  if (applications.length === 0) return 0;

  const changes = { pendingCount: project.pendingCount - countPending(applications) };
  const batch = firestore.batch().update(projectSnapshot.ref, changes, { lastUpdateTime: projectSnapshot.updateTime });
  for (const application of applications) recordDecision(services, batch, application, 'declined');
  await batch.commit();
  return applications.length;
}

/** Declines every pending application of a closed project. It changes nothing while the project is open. */
export async function declinePendingApplications(services: Services, projectId: string): Promise<void> {
  let declinedCount: number;
  do {
    declinedCount = await retryOnConflict(() => declinePage(services, projectId));
  } while (declinedCount === DECLINE_PAGE_SIZE);
}
