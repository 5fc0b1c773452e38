import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { Bid, BidRequest } from '@lichthof/domain/market/auctions';
import type { Auction } from '@lichthof/domain/market/listings';
import { getBidderAuctionsQuery, getBidHistoryQuery } from '@lichthof/domain/market/queries';
import { closeAuction, placeBid } from '@/api/market';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useHasPassed } from '@/queries/core/serverClock';
import { useDueRequest } from '@/queries/core/useDueRequest';
import { useLiveList } from '@/queries/core/useLiveList';
import { useServices } from '@/services/services';
import { getSellerId } from './listings';

const auctionKeys = {
  getHistoryKey: (listingId: string, round: number) => ['auctions', 'history', listingId, round] as const,
  getBidderKey: () => ['auctions', 'bidder'] as const,
  getClosingKey: (listingId: string, endsAtMs: number) => ['auctions', 'closing', listingId, endsAtMs] as const,
};

/** Returns the bids from highest to lowest. Those of blocked members stay, because they set the price. */
export function useBidHistory(auction: Pick<Auction, 'id' | 'round'>): ListState<Bid> {
  return useLiveList({
    queryKey: auctionKeys.getHistoryKey(auction.id, auction.round),
    spec: getBidHistoryQuery(auction),
  });
}

/** Returns the auctions that the member has bid on. */
export function useBidderAuctions(): ListState<Auction> {
  return useLiveList<Auction>({
    queryKey: auctionKeys.getBidderKey(),
    spec: getBidderAuctionsQuery(useAccount().id),
    getOwnerId: getSellerId,
  });
}

/** Repeating an amount repeats its request id, so a retry after a lost response places one bid. */
export function usePlaceBid(listingId: string): UseMutationResult<void, Error, number> {
  const { backend } = useServices();
  const lastRequest = useRef<BidRequest>(null);
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn(amountCents) {
      if (lastRequest.current?.amountCents !== amountCents)
        lastRequest.current = { id: randomUUID(), listingId, amountCents };
      return placeBid(backend, lastRequest.current);
    },
  });
}

/** Asks the server to close `auction` when its countdown reaches zero. The listing's listener delivers the result. */
export function useCloseWhenDue({ id, state, endsAtMs }: Auction): void {
  const { backend } = useServices();
  const isDue = useHasPassed(endsAtMs) && state === 'active';
  useDueRequest(auctionKeys.getClosingKey(id, endsAtMs), isDue, () => closeAuction(backend, id));
}
