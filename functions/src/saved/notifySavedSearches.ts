import type { Firestore } from 'firebase-admin/firestore';
import type { Listing } from '@lichthof/domain/market/listings';
import { getCandidateSearchesQuery } from '@lichthof/domain/saved/queries';
import { getListingMatchKeys, matchesListing, type SavedSearch } from '@lichthof/domain/saved/savedSearches';
import { getListingText } from '@lichthof/domain/search/searchableText';
import { getDocumentTokens } from '@lichthof/domain/search/tokens';
import { hasBlockBetween } from '@lichthof/functions/blocking/blocks';
import { readPages } from '@lichthof/functions/core/firestore';
import { getListingRef } from '@lichthof/functions/market/references';
import { createNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';

/** Firestore's limit for the values of an `in` filter. */
const IN_FILTER_MAX_COUNT = 30;

/** Yields pages of the saved searches that `listing` matches. It reads only those with one of the listing's match keys. */
async function* readMatchingSearches(firestore: Firestore, listing: Listing): AsyncGenerator<SavedSearch[]> {
  const tokens = getDocumentTokens(getListingText(listing));
  const matchKeys = getListingMatchKeys(listing, tokens);
  for (let offset = 0; offset < matchKeys.length; offset += IN_FILTER_MAX_COUNT) {
    const spec = getCandidateSearchesQuery(matchKeys.slice(offset, offset + IN_FILTER_MAX_COUNT));
    for await (const documents of readPages<SavedSearch>(firestore, spec)) {
      yield documents.map((document) => document.data()).filter((search) => matchesListing(search, listing, tokens));
    }
  }
}

async function notifyMember(
  { firestore, clock }: Services,
  listing: Listing,
  { userId, query }: SavedSearch,
): Promise<void> {
  if (await hasBlockBetween(firestore, userId, listing.sellerId)) return;
  // `createNotification` skips the seller, who is the actor, and an id that exists.
  await createNotification(firestore, {
    id: `savedSearchMatched_${listing.id}_${userId}`,
    type: 'savedSearchMatched',
    query,
    userId,
    actorId: listing.sellerId,
    target: { type: 'listing', id: listing.id },
    title: listing.title,
    imageKey: listing.photoKeys[0],
    createdAtMs: clock.getTimeMs(),
  });
}

/** Notifies each member with a matching saved search once, however many of their searches match. */
export async function notifySavedSearches(services: Services, listingId: string): Promise<void> {
  const listing = (await getListingRef(services.firestore, listingId).get()).data();
  if (!listing || listing.hidden || listing.state !== 'active') return;
  for await (const searches of readMatchingSearches(services.firestore, listing)) {
    await Promise.all(searches.map((search) => notifyMember(services, listing, search)));
  }
}
