import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getBlockId } from '@lichthof/domain/core/ids';
import { DAY_MS, MINUTE_MS } from '@lichthof/domain/core/time';
import type { Actor } from '@lichthof/dev/seed/actors';
import { createMarketBackend, type MarketBackend } from '@test/backend/marketBackend';
import { runUntilCrash } from '@test/backend/writeFaults';
import { closeAuction, closeDueAuctions } from './closeAuction';

let market: MarketBackend;

beforeEach(async () => {
  market = await createMarketBackend();
  await market.publishListing('auction');
});

const updateDocument = (path: string, fields: object) =>
  market.services.firestore.doc(path).set(fields, { merge: true });
const blockMember = ({ userId }: Actor, blocked: Actor) =>
  updateDocument(`blocks/${getBlockId(userId, blocked.userId)}`, { userId, blockedId: blocked.userId });
const requestClosing = (services = market.services) =>
  closeAuction(services, market.paul, { listingId: market.listingId });

describe('placeBid', () => {
  it('refuses a bid at endsAt although the job has not run', async () => {
    market.advanceTime(DAY_MS);
    expect(await market.sendBid(market.elif, 1500)).toEqual({ status: 'auctionEnded' });
  });

  it('accepts a bid 1 ms before endsAt and adds 2 minutes', async () => {
    market.advanceTime(DAY_MS - 1);
    await market.sendBid(market.elif, 1500);
    expect((await market.readListing())?.endsAt.toMillis()).toBe(market.requests.auction.endsAtMs + 2 * MINUTE_MS);
  });

  it('accepts exactly one of two equal bids at once', async () => {
    const results = await Promise.all([market.sendBid(market.elif, 2000), market.sendBid(market.paul, 2000)]);
    expect(results).toEqual(expect.arrayContaining([{ status: 'ok' }, { status: 'belowMinimum', minimumCents: 2100 }]));
  });

  it('counts a repeated request once', async () => {
    const id = randomUUID();
    const results = await Promise.all([market.sendBid(market.elif, 1500, id), market.sendBid(market.elif, 1500, id)]);
    expect(results).toEqual([{ status: 'ok' }, { status: 'ok' }]);
    expect(await market.readListing()).toMatchObject({ bidCount: 1 });
  });

  it('does not notify a member who raises their own bid', async () => {
    await market.sendBid(market.elif, 1500);
    await market.sendBid(market.elif, 1600);
    expect(await market.readCollection('notifications')).toEqual([]);
  });

  it('notifies a member who is outbid', async () => {
    await market.sendBid(market.elif, 1500);
    await market.sendBid(market.paul, 1700);
    expect(await market.readCollection('notifications')).toMatchObject([
      { userId: market.elif.userId, type: 'outbid', amountCents: 1700 },
    ]);
  });

  it('refuses a member whom the seller has blocked', async () => {
    await blockMember(market.seller, market.elif);
    expect(await market.sendBid(market.elif, 1500)).toEqual({ status: 'blocked' });
  });

  it('refuses a bid on a hidden listing', async () => {
    await updateDocument(`listings/${market.listingId}`, { hidden: true });
    expect(await market.sendBid(market.elif, 1500)).toEqual({ status: 'notFound' });
  });
});

describe('closing without bids', () => {
  it('is refused before endsAt', async () => {
    market.advanceTime(DAY_MS - 1);
    expect(await requestClosing()).toEqual({ status: 'notDue' });
  });

  it('sets no winner and tells the seller', async () => {
    market.advanceTime(DAY_MS);
    await closeDueAuctions(market.services);
    expect(await market.readListing()).toMatchObject({ state: 'ended', winnerId: null });
    expect(await market.readNotificationTypes(market.seller)).toEqual(['auctionUnsold']);
  });

  it('gives one result when it races with a last bid', async () => {
    market.advanceTime(DAY_MS - 1);
    const laterServices = { ...market.services, clock: { getTimeMs: () => market.requests.auction.endsAtMs } };
    const [bid, closing] = await Promise.all([market.sendBid(market.elif, 1500), requestClosing(laterServices)]);
    expect([
      ['ok', 'notDue', 'active'],
      ['auctionEnded', 'ok', 'ended'],
    ]).toContainEqual([bid.status, closing.status, (await market.readListing())?.state]);
  });
});

describe('closing with bids', () => {
  beforeEach(async () => {
    await market.sendBid(market.paul, 1500);
    await market.sendBid(market.elif, 2000);
    market.advanceTime(DAY_MS);
  });

  it('gives one chat and one notification each when it runs three times at once', async () => {
    await Promise.all([requestClosing(), requestClosing(), closeDueAuctions(market.services)]);
    expect(await market.readNotificationTypes(market.elif)).toEqual(['auctionWon']);
    expect(await market.readNotificationTypes(market.seller)).toEqual(['auctionSold']);
    expect(await market.readCollection('conversations')).toMatchObject([
      { memberIds: [market.seller.userId, market.elif.userId], contextRef: { id: market.listingId } },
    ]);
  });

  it.each(['suspended', 'deleted'])('passes over a %s bidder', async (status) => {
    await updateDocument(`users/${market.elif.userId}`, { status });
    await requestClosing();
    expect(await market.readListing()).toMatchObject({ winnerId: market.paul.userId, highBidCents: 1500 });
  });

  it('keeps a winner whom the seller has blocked since', async () => {
    await blockMember(market.seller, market.elif);
    await requestClosing();
    expect(await market.readListing()).toMatchObject({ winnerId: market.elif.userId });
  });

  it.each([0, 1, 2])('is completed by the next run after a crash that follows %i commits', async (commitCount) => {
    const { services, seller, elif, paul } = market;
    expect(await runUntilCrash(services.firestore, commitCount, () => closeDueAuctions(services))).toBe(true);

    await closeDueAuctions(services);

    expect(await market.readListing()).toMatchObject({ state: 'ended', winnerId: elif.userId, isChatPending: false });
    expect(await market.readCollection('conversations')).toHaveLength(1);
    expect(await Promise.all([seller, elif, paul].map((actor) => market.readNotificationTypes(actor)))).toEqual([
      ['auctionSold'],
      ['auctionWon'],
      ['outbid'],
    ]);
  });
});
