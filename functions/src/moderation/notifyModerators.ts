import { CASE_OPENED_TEXTS } from '@lichthof/domain/notifications/texts';
import { getActiveModeratorsQuery } from '@lichthof/domain/moderation/queries';
import { readPages } from '@lichthof/functions/core/firestore';
import { sendPush } from '@lichthof/functions/notifications/sendPush';
import type { Services } from '@lichthof/functions/services/services';
import { getCaseRef } from './references';

/** Pushes a new case to each moderator who can decide it. The push holds nothing of the reported item. */
export async function notifyModerators(services: Services, caseId: string): Promise<void> {
  const moderationCase = (await getCaseRef(services.firestore, caseId).get()).data();
  if (moderationCase?.state !== 'open') return;
  const moderatorIds: string[] = [];
  for await (const moderators of readPages(services.firestore, getActiveModeratorsQuery())) {
    moderatorIds.push(...moderators.map(({ id }) => id).filter((id) => id !== moderationCase.ownerId));
  }
  await sendPush(services, moderatorIds, {
    eventId: `case_${caseId}`,
    actorId: null,
    category: null,
    target: { type: 'moderationCase', id: caseId },
    getText: (locale) => CASE_OPENED_TEXTS[locale],
  });
}
