import { toStoredFields } from '@lichthof/domain/core/storedFields';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import { getInboxQuery } from '@lichthof/domain/notifications/queries';
import { buildQuery } from '@lichthof/functions/core/firestore';
import type { SeedContext } from './seedContext';

const UNREAD_COUNT = 3;
const INBOX_MAX_SIZE = 200;

/** Marks all but the newest notifications as read. It runs after the seeds that cause them. */
export async function seedNotifications({ services, members }: SeedContext): Promise<void> {
  const { firestore, clock } = services;
  const batch = firestore.batch();
  for (const { userId } of Object.values(members)) {
    const inbox = await buildQuery<InboxEntry>(firestore, getInboxQuery(userId), INBOX_MAX_SIZE).get();
    for (const { ref } of inbox.docs.slice(UNREAD_COUNT))
      batch.update(ref, toStoredFields({ readAtMs: clock.getTimeMs() }));
  }
  await batch.commit();
}
