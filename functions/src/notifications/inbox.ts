import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import {
  NOTIFICATION_LIFETIME_MS,
  PUSH_CATEGORY_BY_TYPE,
  type InboxEntry,
  type NewNotification,
} from '@lichthof/domain/notifications/notifications';
import { getTargetNotificationsQuery } from '@lichthof/domain/notifications/queries';
import { formatNotification } from '@lichthof/domain/notifications/texts';
import { hasBlocked } from '@lichthof/functions/blocking/blocks';
import { createIfMissing, forEachPage, ignoreStaleTarget } from '@lichthof/functions/core/firestore';
import type { Services } from '@lichthof/functions/services/services';
import { getNotificationRef } from './references';
import { sendPush } from './sendPush';

/** A `Transaction` or a `WriteBatch`. */
interface Writer {
  set(ref: DocumentReference<InboxEntry>, entry: InboxEntry): unknown;
}

function toInboxEntry(notification: NewNotification): InboxEntry {
  const { imageKey = null, createdAtMs } = notification;
  return { ...notification, imageKey, readAtMs: null, expiresAtMs: createdAtMs + NOTIFICATION_LIFETIME_MS };
}

/**
 * Writes a notification atomically with the change that causes it, unless the recipient is the actor.
 * It reads nothing: `deliverNotification` checks the block and sends the push.
 */
export function addNotification(firestore: Firestore, writer: Writer, notification: NewNotification): void {
  if (notification.actorId === notification.userId) return;
  writer.set(getNotificationRef(firestore, notification.id), toInboxEntry(notification));
}

/** The variant of `addNotification` for triggers and jobs. A repeated call leaves the entry and its read state alone. */
export async function createNotification(firestore: Firestore, notification: NewNotification): Promise<void> {
  if (notification.actorId === notification.userId) return;
  await createIfMissing(getNotificationRef(firestore, notification.id), toInboxEntry(notification));
}

/** Pushes a new inbox entry, or deletes it if the recipient has blocked its actor. */
export async function deliverNotification(services: Services, notificationId: string): Promise<void> {
  const notificationRef = getNotificationRef(services.firestore, notificationId);
  const notification = (await notificationRef.get()).data();
  if (!notification) return;
  const { userId, actorId, type, target } = notification;
  if (actorId !== null && (await hasBlocked(services.firestore, userId, actorId))) {
    await notificationRef.delete();
    return;
  }
  await sendPush(services, [userId], {
    eventId: `notification_${notificationId}`,
    actorId,
    category: PUSH_CATEGORY_BY_TYPE[type],
    target,
    notificationId,
    getText: (locale) => formatNotification(notification, locale),
  });
}

/** Replaces the title and photo that the notifications about `target` have copied from it. */
export function updateTargetSummary(
  firestore: Firestore,
  target: { type: string; id: string },
  summary: Pick<InboxEntry, 'title' | 'imageKey'>,
): Promise<void> {
  return forEachPage(firestore, getTargetNotificationsQuery(target), (notifications) =>
    Promise.all(notifications.map(({ ref }) => ref.update(summary).catch(ignoreStaleTarget))),
  );
}

/** Removes the title and photo of a deleted or hidden item from the notifications that point to it. */
export function redactNotifications(firestore: Firestore, target: { type: string; id: string }): Promise<void> {
  return updateTargetSummary(firestore, target, { title: null, imageKey: null });
}
