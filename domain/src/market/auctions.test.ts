import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@lichthof/domain/core/time';
import { evaluateBid, getBidderStatus, getQuickBidsCents, isValidAuctionEnd } from './auctions';
import type { Auction } from './listings';

const END_MS = 10 * DAY_MS;
const NEW_AUCTION = {
  mode: 'auction',
  state: 'active',
  sellerId: 'seller',
  startCents: 1500,
  incrementCents: 100,
  endsAtMs: END_MS,
  bidCount: 0,
  bidderIds: [] as string[],
  highBidCents: null,
} as Auction;
const AUCTION: Auction = {
  ...NEW_AUCTION,
  bidCount: 2,
  bidderIds: ['paul', 'elif'],
  highBidCents: 2000,
  highBidderId: 'elif',
};

describe('evaluateBid', () => {
  const evaluateAmount = (auction: Auction, amountCents: number, nowMs = 0) =>
    evaluateBid(auction, { bidderId: 'paul', amountCents }, nowMs);

  it('accepts a first bid at the start price', () => {
    expect(evaluateAmount(NEW_AUCTION, 1500).status).toBe('ok');
  });

  it('refuses a first bid below the start price', () => {
    expect(evaluateAmount(NEW_AUCTION, 1499)).toEqual({ status: 'belowMinimum', minimumCents: 1500 });
  });

  it('refuses a later bid below the high bid plus the increment', () => {
    expect(evaluateAmount(AUCTION, 2099)).toEqual({ status: 'belowMinimum', minimumCents: 2100 });
  });

  it('refuses the seller', () => {
    expect(evaluateBid(AUCTION, { bidderId: 'seller', amountCents: 2100 }, 0).status).toBe('ownListing');
  });

  it('refuses a bid on a withdrawn auction', () => {
    expect(evaluateAmount({ ...AUCTION, state: 'withdrawn' }, 2100).status).toBe('auctionEnded');
  });

  it('lists a returning bidder once', () => {
    expect(evaluateAmount(AUCTION, 2100)).toMatchObject({ changes: { bidCount: 3, bidderIds: ['paul', 'elif'] } });
  });

  it.each([
    [2 * MINUTE_MS + 1, 0],
    [2 * MINUTE_MS, 2 * MINUTE_MS],
    [1, 2 * MINUTE_MS],
  ])('with %i ms left, extends the end by %i ms', (remainingMs, extensionMs) => {
    expect(evaluateAmount(AUCTION, 2100, END_MS - remainingMs)).toMatchObject({
      changes: { endsAtMs: END_MS + extensionMs },
    });
  });
});

it.each([
  [DAY_MS - 5 * MINUTE_MS - 1, false],
  [DAY_MS - 5 * MINUTE_MS, true],
  [7 * DAY_MS + 5 * MINUTE_MS, true],
  [7 * DAY_MS + 5 * MINUTE_MS + 1, false],
])('rates an end %i ms ahead as valid: %s', (durationMs, isValid) => {
  expect(isValidAuctionEnd(END_MS, END_MS - durationMs)).toBe(isValid);
});

it('offers no quick bid above the amount limit', () => {
  expect(getQuickBidsCents({ ...AUCTION, highBidCents: 999_900 })).toEqual([1_000_000]);
});

it.each([
  ['active', 'elif', 'leading'],
  ['active', 'paul', 'outbid'],
  ['active', 'mira', null],
  ['ended', 'elif', 'won'],
  ['ended', 'paul', 'lost'],
  ['withdrawn', 'elif', null],
] as const)('in state %s, gives %s the status %s', (state, userId, expectedStatus) => {
  expect(getBidderStatus({ ...AUCTION, state, winnerId: 'elif' }, userId)).toBe(expectedStatus);
});
