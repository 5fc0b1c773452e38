import { getActiveModeratorsQuery } from '@lichthof/domain/moderation/queries';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { createNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { getCaseRef } from './references';

/** Notifies each moderator who can decide a new case. The notification and its push hold nothing of the reported item. */
export async function notifyModerators({ firestore, clock }: Services, caseId: string): Promise<void> {
  const moderationCase = (await getCaseRef(firestore, caseId).get()).data();
  if (moderationCase?.state !== 'open') return;
  const notifyModerator = (userId: string): Promise<void> =>
    createNotification(firestore, {
      id: `caseOpened_${caseId}_${userId}`,
      type: 'caseOpened',
      userId,
      actorId: null,
      target: { type: 'moderationCase', id: caseId },
      title: '',
      createdAtMs: clock.getTimeMs(),
    });
  await forEachPage(firestore, getActiveModeratorsQuery(), (moderators) =>
    Promise.all(moderators.filter(({ id }) => id !== moderationCase.ownerId).map(({ id }) => notifyModerator(id))),
  );
}
