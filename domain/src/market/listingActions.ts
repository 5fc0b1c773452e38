import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { getEditRefusal, type Listing, type ListingLockedResult, type ListingRecord } from './listings';

export const listingActionRequestSchema = z
  .object({ listingId: idSchema, action: z.enum(['reserve', 'release', 'markSold', 'withdraw']) })
  .strict();
export type ListingActionRequest = z.infer<typeof listingActionRequestSchema>;
export type ListingAction = ListingActionRequest['action'];
type ActionRefusal = ListingLockedResult | { status: 'auctionEnded' | 'actionUnavailable' };
export type ListingActionResult = OkResult | NotFoundResult | ActionRefusal;

export const ACTION_CHANGES = {
  reserve: { state: 'active', isReserved: true },
  release: { state: 'active', isReserved: false },
  markSold: { state: 'sold', isReserved: false },
  withdraw: { state: 'withdrawn', isReserved: false },
} satisfies Record<ListingAction, Pick<ListingRecord, 'state' | 'isReserved'>>;

/** Returns what the seller may do with `listing`. Bidders can lose a running auction only to its withdrawal. */
export function getAllowedActions(listing: Listing): ListingAction[] {
  if (listing.state === 'ended') return ['markSold'];
  if (listing.state !== 'active') return [];
  if (listing.mode !== 'auction') return ['markSold', listing.isReserved ? 'release' : 'reserve', 'withdraw'];
  return listing.bidCount === 0 ? ['markSold', 'withdraw'] : ['withdraw'];
}

/** Returns why `action` is not possible, or null if it is. From its end time on, only the closing changes an auction. */
export function getActionRefusal(listing: Listing, action: ListingAction, nowMs: number): ActionRefusal | null {
  if (listing.mode === 'auction' && listing.state === 'active' && nowMs >= listing.endsAtMs)
    return { status: 'auctionEnded' };
  if (getAllowedActions(listing).includes(action)) return null;
  return getEditRefusal(listing) ?? { status: 'actionUnavailable' };
}
