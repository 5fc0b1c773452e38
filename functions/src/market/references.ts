import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Bid } from '@lichthof/domain/market/auctions';
import type { Listing } from '@lichthof/domain/market/listings';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

export function getListingRef(firestore: Firestore, listingId: string): DocumentReference<Listing> {
  return getDocumentRef(firestore, 'listings', listingId);
}

export function getBidRef(firestore: Firestore, bidId: string): DocumentReference<Bid> {
  return getDocumentRef(firestore, 'bids', bidId);
}
