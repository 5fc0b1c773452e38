import { getBlockId } from '@lichthof/domain/core/ids';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import { getInboxQuery } from '@lichthof/domain/notifications/queries';
import { buildQuery } from '@lichthof/functions/core/firestore';
import type { Services } from '@lichthof/functions/services/services';
import type { Actor } from './actors';
import type { SeedContext } from './seedContext';

const UNREAD_COUNT = 3;
const INBOX_MAX_SIZE = 200;

/** No function writes a block, so this stores what the blocker's app would. */
export async function storeBlock(
  { firestore }: Services,
  { userId }: Actor,
  { userId: blockedId }: Actor,
): Promise<void> {
  await firestore.collection('blocks').doc(getBlockId(userId, blockedId)).set({ userId, blockedId });
}

/** Adds what members write themselves: read marks and a block. The other seeds cause the notifications, so it runs last. */
export async function seedNotifications({ services, members }: SeedContext): Promise<void> {
  const { firestore, clock } = services;
  const batch = firestore.batch();
  for (const { userId } of Object.values(members)) {
    const inbox = await buildQuery<InboxEntry>(firestore, getInboxQuery(userId), INBOX_MAX_SIZE).get();
    for (const { ref } of inbox.docs.slice(UNREAD_COUNT))
      batch.update(ref, toStoredFields({ readAtMs: clock.getTimeMs() }));
  }
  await batch.commit();
  await storeBlock(services, members.hannah, members.paul);
}
