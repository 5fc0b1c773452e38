import type { NewNotification } from '@lichthof/domain/notifications/notifications';
import type { Application } from '@lichthof/domain/projects/applications';

/** Returns the notification that tells the other side about the current state of `application`. */
export function getStateNotification(application: Application, nowMs: number): NewNotification {
  const { id, state, project, ownerId, applicantId, applicant } = application;
  const fields = {
    id: `application_${id}_${state}`,
    target: { type: 'project', id: project.id },
    title: project.title || null,
    createdAtMs: nowMs,
  } as const;
  const toOwner = { ...fields, userId: ownerId, actorId: applicantId, actorName: applicant.displayName };
  const toApplicant = { ...fields, userId: applicantId, actorId: ownerId };
  switch (state) {
    case 'pending':
      return { ...toOwner, type: 'applicationReceived' };
    case 'withdrawn':
      return { ...toOwner, type: 'applicationWithdrawn' };
    case 'accepted':
      return { ...toApplicant, type: 'applicationAccepted' };
    case 'declined':
      return { ...toApplicant, type: 'applicationDeclined' };
  }
}
