import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { assertProperty } from '@test/randomness';
import { evaluateBid, getBidderStatus, getQuickBidsCents } from './auctions';
import type { Auction } from './listings';

const PLANNED_END_MS = 10 * MINUTE_MS;
const BIDDER_IDS = ['seller', 'paul', 'elif', 'mira'];

const anyAuction = fc
  .record({ startCents: fc.integer({ min: 1, max: 20 }), incrementCents: fc.integer({ min: 1, max: 5 }) })
  .map(
    (prices) =>
      ({
        ...prices,
        mode: 'auction',
        state: 'active',
        sellerId: 'seller',
        endsAtMs: PLANNED_END_MS,
        bidCount: 0,
        bidderIds: [] as string[],
        highBidCents: null,
        highBidderId: null,
      }) as Auction,
  );

/** Times lie on and 1 ms beside full minutes, where the rules change. Amounts rise with the time. */
const anyAttempts = fc
  .array(
    fc.record({
      bidderId: fc.constantFrom(...BIDDER_IDS),
      minute: fc.integer({ min: 6, max: 18 }),
      offsetMs: fc.integer({ min: -1, max: 1 }),
      extraCents: fc.nat(12),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map((attempts) =>
    attempts
      .map(({ bidderId, minute, offsetMs, extraCents }) => ({
        bidderId,
        amountCents: 4 * (minute - 6) + extraCents,
        atMs: minute * MINUTE_MS + offsetMs,
      }))
      .sort((left, right) => left.atMs - right.atMs),
  );

type Attempt = { bidderId: string; amountCents: number; atMs: number };

function runAuction(initialAuction: Auction, attempts: Attempt[]) {
  let auction = initialAuction;
  const acceptedBids = attempts.filter((attempt) => {
    const result = evaluateBid(auction, attempt, attempt.atMs);
    if (result.status === 'ok') auction = { ...auction, ...result.changes };
    return result.status === 'ok';
  });
  return { auction, acceptedBids };
}

/** Derives the end from the history of bids, as the specification words it. */
function getExpectedEndMs(bids: Attempt[]) {
  return bids.reduce(
    (endMs, { atMs }) => (atMs >= endMs - 2 * MINUTE_MS ? endMs + 2 * MINUTE_MS : endMs),
    PLANNED_END_MS,
  );
}

it('accepts exactly the bids that the specification allows', () => {
  assertProperty(
    fc.property(anyAuction, anyAttempts, (auction, attempts) => {
      const expectedBids: Attempt[] = [];
      for (const attempt of attempts) {
        const isHighEnough =
          attempt.amountCents >= auction.startCents &&
          expectedBids.every(({ amountCents }) => attempt.amountCents - amountCents >= auction.incrementCents);
        if (isHighEnough && attempt.bidderId !== 'seller' && attempt.atMs < getExpectedEndMs(expectedBids))
          expectedBids.push(attempt);
      }
      expect(runAuction(auction, attempts).acceptedBids).toEqual(expectedBids);
    }),
  );
});

it('leaves rivals more than 2 minutes to answer the last bid', () => {
  assertProperty(
    fc.property(anyAuction, anyAttempts, (initialAuction, attempts) => {
      const { auction, acceptedBids } = runAuction(initialAuction, attempts);
      expect(auction.endsAtMs - (acceptedBids.at(-1)?.atMs ?? 0)).toBeGreaterThan(2 * MINUTE_MS);
    }),
  );
});

it('shows only the member with the highest accepted bid as leading', () => {
  assertProperty(
    fc.property(anyAuction, anyAttempts, (initialAuction, attempts) => {
      const { auction, acceptedBids } = runAuction(initialAuction, attempts);
      const highestBids = acceptedBids.sort((left, right) => right.amountCents - left.amountCents).slice(0, 1);
      expect(BIDDER_IDS.filter((id) => getBidderStatus(auction, id) === 'leading')).toEqual(
        highestBids.map(({ bidderId }) => bidderId),
      );
    }),
  );
});

it('accepts every quick bid that it offers', () => {
  assertProperty(
    fc.property(anyAuction, anyAttempts, (initialAuction, attempts) => {
      const { auction } = runAuction(initialAuction, attempts);
      const statuses = getQuickBidsCents(auction).map(
        (amountCents) => evaluateBid(auction, { bidderId: 'paul', amountCents }, auction.endsAtMs - 1).status,
      );
      expect(statuses).toEqual(['ok', 'ok', 'ok']);
    }),
  );
});
