import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getPublicProfile } from '@lichthof/domain/accounts/users';
import {
  applyRequestSchema,
  getApplicationId,
  type Application,
  type ApplyResult,
} from '@lichthof/domain/projects/applications';
import { getProjectSummary } from '@lichthof/domain/projects/projects';
import { hasBlockBetween } from '@lichthof/functions/blocking/blocks';
import { hasErrorCode } from '@lichthof/functions/core/firestore';
import { defineOperation } from '@lichthof/functions/core/operation';
import { addNotification } from '@lichthof/functions/notifications/inbox';
import { getStateNotification } from './notifications';
import { getApplicationRef, getProjectRef } from './references';

/**
 * Writes without a precondition, so simultaneous applicants do not contend. If the project closes between the read and
 * the commit, the update of `pendingCount` starts `onProjectUpdated`, which declines the application.
 */
export const applyToProject = defineOperation(
  { schema: applyRequestSchema, rateLimit: 'applications' },
  async ({ firestore, clock }, user, { projectId, pitch }): Promise<ApplyResult> => {
    const projectRef = getProjectRef(firestore, projectId);
    const applicationRef = getApplicationRef(firestore, getApplicationId(projectId, user.id));
    const [projectSnapshot, applicationSnapshot] = await Promise.all([projectRef.get(), applicationRef.get()]);
    const project = projectSnapshot.data();
    if (!project || project.hidden) return { status: 'notFound' };
    if (project.ownerId === user.id) return { status: 'ownProject' };
    if (applicationSnapshot.exists) return { status: 'alreadyApplied' };
    if (project.status === 'closed') return { status: 'projectClosed' };
    if (await hasBlockBetween(firestore, project.ownerId, user.id)) return { status: 'blocked' };

    const application: Application = {
      id: applicationRef.id,
      projectId,
      project: getProjectSummary(project),
      projectVersion: project.version,
      ownerId: project.ownerId,
      applicantId: user.id,
      applicant: getPublicProfile(user),
      pitch,
      state: 'pending',
      teamChatId: null,
      hidden: false,
      createdAtMs: clock.getTimeMs(),
      decidedAtMs: null,
    };
    const batch = firestore
      .batch()
      .update(projectRef, { pendingCount: FieldValue.increment(1) })
      .create(applicationRef, application);
    addNotification(firestore, batch, getStateNotification(application, application.createdAtMs));
    try {
      await batch.commit();
    } catch (error) {
      if (hasErrorCode(error, GrpcStatus.NOT_FOUND)) return { status: 'notFound' };
      if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return { status: 'alreadyApplied' };
      throw error;
    }
    return { status: 'ok', applicationId: application.id };
  },
);
