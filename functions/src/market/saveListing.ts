import type { Transaction } from 'firebase-admin/firestore';
import { getPublicProfile, type User } from '@lichthof/domain/accounts/users';
import { isValidAuctionEnd } from '@lichthof/domain/market/auctions';
import {
  buildListing,
  getEditRefusal,
  listingRequestSchema,
  type Listing,
  type ListingRecord,
  type ListingRequest,
  type SaveListingResult,
} from '@lichthof/domain/market/listings';
import { assertOwner } from '@lichthof/functions/core/access';
import { isRepeatedRequest } from '@lichthof/functions/core/idempotency';
import { defineOperation } from '@lichthof/functions/core/operation';
import { replaceAttachments } from '@lichthof/functions/media/attachments';
import type { Services } from '@lichthof/functions/services/services';
import { getListingRef } from './references';

interface ListingWrite extends Pick<ListingRecord, 'round' | 'createdAtMs'> {
  seller: User;
  request: ListingRequest;
  previous?: Listing;
}

/** The unchanged end of a running auction stays valid however near it is. */
function hasValidEnd({ request, previous }: ListingWrite, nowMs: number): boolean {
  if (request.mode !== 'auction') return true;
  const isUnchanged =
    previous?.mode === 'auction' && previous.state === 'active' && previous.endsAtMs === request.endsAtMs;
  return isUnchanged || isValidAuctionEnd(request.endsAtMs, nowMs);
}

/** Replaces the whole document, so no field of an earlier mode or round remains. */
async function writeListing(
  { firestore, clock }: Services,
  transaction: Transaction,
  write: ListingWrite,
): Promise<SaveListingResult> {
  const { seller, request, previous, round, createdAtMs } = write;
  if (!hasValidEnd(write, clock.getTimeMs())) return { status: 'auctionEndOutOfRange' };
  const listingRef = getListingRef(firestore, request.id);
  const media = await replaceAttachments(transaction, listingRef, {
    ownerId: seller.id,
    kind: 'listing',
    keys: request.photoKeys,
    previousKeys: previous?.photoKeys,
  });
  if (media.status !== 'ok') return media;

  const listing = buildListing(request, {
    sellerId: seller.id,
    seller: getPublicProfile(seller),
    institutionId: seller.institutionId,
    city: request.city ?? previous?.city ?? seller.institution.city,
    photos: media.attachments,
    state: 'active',
    isReserved: request.mode !== 'auction' && previous?.isReserved === true,
    round,
    hidden: false,
    createdAtMs,
  });
  transaction.set(listingRef, listing);
  return { status: 'ok' };
}

/** Returns null if the listing is missing or hidden, and throws if `user` is not its seller. */
export async function readOwnListing(
  { firestore }: Services,
  transaction: Transaction,
  user: User,
  listingId: string,
): Promise<Listing | null> {
  const listing = (await transaction.get(getListingRef(firestore, listingId))).data();
  if (!listing || listing.hidden) return null;
  assertOwner(user, listing.sellerId);
  return listing;
}

export const createListing = defineOperation(
  { schema: listingRequestSchema, rateLimit: 'listings' },
  (services, seller, request) =>
    services.firestore.runTransaction(async (transaction): Promise<SaveListingResult> => {
      const listingRef = getListingRef(services.firestore, request.id);
      if (await isRepeatedRequest(transaction, listingRef, 'sellerId', seller.id)) return { status: 'ok' };
      return writeListing(services, transaction, {
        seller,
        request,
        round: 1,
        createdAtMs: services.clock.getTimeMs(),
      });
    }),
);

export const updateListing = defineOperation({ schema: listingRequestSchema }, (services, seller, request) =>
  services.firestore.runTransaction(async (transaction): Promise<SaveListingResult> => {
    const previous = await readOwnListing(services, transaction, seller, request.id);
    if (!previous) return { status: 'notFound' };
    const { round, createdAtMs } = previous;
    return (
      getEditRefusal(previous) ?? writeListing(services, transaction, { seller, request, previous, round, createdAtMs })
    );
  }),
);

/** Offers a closed listing again as a new one. It keeps its id, and with that its photos and its cards in chats. */
export const relistListing = defineOperation(
  { schema: listingRequestSchema, rateLimit: 'listings' },
  (services, seller, request) =>
    services.firestore.runTransaction(async (transaction): Promise<SaveListingResult> => {
      const previous = await readOwnListing(services, transaction, seller, request.id);
      if (!previous) return { status: 'notFound' };
      if (previous.state === 'active') return { status: 'ok' };
      return writeListing(services, transaction, {
        seller,
        request,
        previous,
        round: previous.round + 1,
        createdAtMs: services.clock.getTimeMs(),
      });
    }),
);
