import type { Bid } from '@lichthof/domain/market/auctions';
import type { Auction } from '@lichthof/domain/market/listings';

export interface RemainingBids {
  bidCount: number;
  highBid: Pick<Bid, 'bidderId' | 'amountCents'> | null;
}

/**
 * Returns the changes to `auction` after the bids of `userId` were deleted. A running auction falls back to the highest
 * remaining bid. A closed one keeps its final price and gets no other winner.
 */
export function getBidRemovalFields(
  auction: Auction,
  userId: string,
  { bidCount, highBid }: RemainingBids,
): Partial<Auction> {
  const bidderIds = auction.bidderIds.filter((bidderId) => bidderId !== userId);
  if (auction.state === 'active') {
    return {
      bidderIds,
      bidCount,
      highBidderId: highBid?.bidderId ?? null,
      highBidCents: highBid?.amountCents ?? null,
      sortCents: highBid?.amountCents ?? auction.startCents,
    };
  }
  if (auction.highBidderId !== userId) return { bidderIds };
  return { bidderIds, highBidderId: null, winnerId: null, isChatPending: false };
}
