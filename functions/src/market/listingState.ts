import {
  ACTION_CHANGES,
  getActionRefusal,
  listingActionRequestSchema,
  type ListingActionResult,
} from '@lichthof/domain/market/listingActions';
import { getOpenBidderIds, type Listing } from '@lichthof/domain/market/listings';
import { getAllBidsQuery } from '@lichthof/domain/market/queries';
import type { NewNotification } from '@lichthof/domain/notifications/notifications';
import type { ContentDeleter } from '@lichthof/functions/content/contentDefinition';
import { assertOwner } from '@lichthof/functions/core/access';
import { deleteAll } from '@lichthof/functions/core/firestore';
import { deleteWithTombstone } from '@lichthof/functions/core/idempotency';
import { defineOperation } from '@lichthof/functions/core/operation';
import { deleteAttachments } from '@lichthof/functions/media/attachments';
import { addNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { buildNotification } from './notifications';
import { getListingRef } from './references';
import { readOwnListing } from './saveListing';

function buildWithdrawalNotifications(listing: Listing, nowMs: number): NewNotification[] {
  return getOpenBidderIds(listing).map((bidderId) =>
    buildNotification(listing, bidderId, { type: 'auctionWithdrawn' }, nowMs),
  );
}

export const changeListingState = defineOperation(
  { schema: listingActionRequestSchema },
  (services, user, { listingId, action }) =>
    services.firestore.runTransaction(async (transaction): Promise<ListingActionResult> => {
      const listing = await readOwnListing(services, transaction, user, listingId);
      if (!listing) return { status: 'notFound' };
      const changes = ACTION_CHANGES[action];
      if (listing.state === changes.state && listing.isReserved === changes.isReserved) return { status: 'ok' };
      const refusal = getActionRefusal(listing, action, services.clock.getTimeMs());
      if (refusal) return refusal;

      transaction.update(getListingRef(services.firestore, listingId), changes);
      for (const notification of buildWithdrawalNotifications(listing, services.clock.getTimeMs())) {
        addNotification(services.firestore, transaction, notification);
      }
      return { status: 'ok' };
    }),
);

/** The `onListingDeleted` trigger deletes the bids. The rules withhold them as soon as the listing is gone. */
export const deleteListing: ContentDeleter = (services, user, listingId) =>
  services.firestore.runTransaction(async (transaction) => {
    const listingRef = getListingRef(services.firestore, listingId);
    const listing = (await transaction.get(listingRef)).data();
    if (!listing) return;
    assertOwner(user, listing.sellerId);
    for (const notification of buildWithdrawalNotifications(listing, services.clock.getTimeMs())) {
      addNotification(services.firestore, transaction, { ...notification, title: null, imageKey: null });
    }
    deleteAttachments(services.firestore, transaction, listing.photoKeys);
    deleteWithTombstone(transaction, listingRef);
  });

export function deleteListingBids({ firestore }: Services, listingId: string): Promise<void> {
  return deleteAll(firestore, getAllBidsQuery(listingId));
}
