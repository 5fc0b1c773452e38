import { createEqualityFilters, createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';
import type { MarketFilter, MarketSort } from './filters';
import type { Auction } from './listings';

const SORT_ORDERS: Record<MarketSort, QuerySpec['orderBy']> = {
  newest: ['createdAtMs', 'desc'],
  priceAscending: ['sortCents', 'asc'],
  priceDescending: ['sortCents', 'desc'],
  endingSoon: ['endsAtMs', 'asc'],
};
const ON_OFFER = { hidden: false, state: 'active' };

export function getMarketQuery({ sort, ...values }: MarketFilter): QuerySpec {
  return {
    collection: 'listings',
    filters: createEqualityFilters({ ...ON_OFFER, ...values }),
    orderBy: SORT_ORDERS[sort],
  };
}

export function getSellerListingsQuery(sellerId: string): QuerySpec {
  return {
    collection: 'listings',
    filters: createEqualityFilters({ ...ON_OFFER, sellerId }),
    orderBy: SORT_ORDERS.newest,
  };
}

/** Includes closed and hidden listings, so only the seller may run it. */
export function getOwnListingsQuery(sellerId: string): QuerySpec {
  return { collection: 'listings', filters: [['sellerId', '==', sellerId]], orderBy: SORT_ORDERS.newest };
}

export function getBidderAuctionsQuery(bidderId: string): QuerySpec {
  return {
    collection: 'listings',
    filters: [
      ['hidden', '==', false],
      ['bidderIds', 'array-contains', bidderId],
    ],
    orderBy: ['endsAtMs', 'desc'],
  };
}

export function getDueAuctionsQuery(nowMs: number): QuerySpec {
  return {
    collection: 'listings',
    filters: [
      ['state', '==', 'active'],
      ['endsAtMs', '<=', nowMs],
    ],
    orderBy: ['endsAtMs', 'asc'],
  };
}

export function getPendingChatsQuery(): QuerySpec {
  return createFieldQuery('listings', 'isChatPending', '==', true);
}

export function getBidHistoryQuery({ id, round }: Pick<Auction, 'id' | 'round'>): QuerySpec {
  return {
    collection: 'bids',
    filters: createEqualityFilters({ listingId: id, round }),
    orderBy: ['amountCents', 'desc'],
  };
}

export function getAllBidsQuery(listingId: string): QuerySpec {
  return createFieldQuery('bids', 'listingId', '==', listingId);
}
