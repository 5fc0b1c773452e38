import type { Listing } from '@lichthof/domain/market/listings';
import type { NewNotification, NotificationEvent } from '@lichthof/domain/notifications/notifications';

/** Builds a notification about `listing`. It has no actor, because a block must not hide the course of an auction. */
export function buildNotification(
  listing: Listing,
  userId: string,
  event: NotificationEvent,
  createdAtMs: number,
): NewNotification {
  const bidCount = listing.mode === 'auction' ? listing.bidCount : 0;
  return {
    ...event,
    id: [event.type, listing.id, listing.round, bidCount, userId].join('_'),
    userId,
    actorId: null,
    target: { type: 'listing', id: listing.id },
    title: listing.title,
    imageKey: listing.photoKeys[0],
    createdAtMs,
  };
}
