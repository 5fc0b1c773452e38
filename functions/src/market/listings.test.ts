import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '@lichthof/domain/core/time';
import type { Actor } from '@lichthof/dev/seed/actors';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { createMarketBackend, type MarketBackend } from '@test/backend/marketBackend';
import { closeDueAuctions } from './closeAuction';
import { changeListingState, deleteListingBids } from './listingState';
import { createListing, relistListing, updateListing } from './saveListing';

const DENIED = { code: 'permission-denied' };
let market: MarketBackend;

beforeEach(async () => {
  market = await createMarketBackend();
});

const runAction = (action: string, caller: Actor = market.seller) =>
  changeListingState(market.services, caller, { listingId: market.listingId, action });
const deleteListing = (caller: Actor = market.seller) =>
  deleteContent(market.services, caller, { targetType: 'listing', targetId: market.listingId });

async function publishAuctionWithBid() {
  await market.publishListing('auction');
  await market.sendBid(market.elif, 1500);
}

describe('createListing', () => {
  it("defaults the city to that of the seller's institution", async () => {
    await market.publishListing('fixed');
    expect(await market.readListing()).toMatchObject({ city: 'München', institutionId: 'tum', state: 'active' });
  });

  it('refuses fractional, negative and excessive prices', async () => {
    for (const priceCents of [20.5, -1, 1_000_001]) {
      await expect(
        createListing(market.services, market.seller, { ...market.requests.fixed, priceCents }),
      ).rejects.toThrow('priceCents');
    }
  });

  it('refuses a listing without a photo', async () => {
    await expect(
      createListing(market.services, market.seller, { ...market.requests.swap, photoKeys: [] }),
    ).rejects.toThrow('photoRequired');
  });

  it('refuses an auction that ends in less than a day', async () => {
    market.advanceTime(HOUR_MS);
    expect(await createListing(market.services, market.seller, market.requests.auction)).toEqual({
      status: 'auctionEndOutOfRange',
    });
  });

  it('keeps the bids when the request is repeated', async () => {
    await publishAuctionWithBid();
    await market.publishListing('auction');
    expect(await market.readListing()).toMatchObject({ bidCount: 1 });
  });
});

describe('updateListing', () => {
  it('drops the fields of the previous mode', async () => {
    await market.publishListing('auction');
    await updateListing(market.services, market.seller, market.requests.swap);
    expect(await market.readListing()).not.toHaveProperty('endsAt');
  });

  it('accepts an unchanged end that is less than a day away', async () => {
    await market.publishListing('auction');
    market.advanceTime(HOUR_MS);
    expect(
      await updateListing(market.services, market.seller, { ...market.requests.auction, title: 'Leuchte' }),
    ).toEqual({ status: 'ok' });
  });

  it('refuses an edit after the first bid', async () => {
    await publishAuctionWithBid();
    expect(await updateListing(market.services, market.seller, market.requests.fixed)).toEqual({
      status: 'listingHasBids',
    });
  });
});

it('refuses every change by a member who is not the seller', async () => {
  const { services, elif, requests } = market;
  await market.publishListing('fixed');
  await expect(updateListing(services, elif, requests.fixed)).rejects.toMatchObject(DENIED);
  await expect(relistListing(services, elif, requests.fixed)).rejects.toMatchObject(DENIED);
  await expect(runAction('markSold', elif)).rejects.toMatchObject(DENIED);
  await expect(deleteListing(elif)).rejects.toMatchObject(DENIED);
});

describe('changeListingState', () => {
  it('ends the reservation of a listing that is sold', async () => {
    await market.publishListing('fixed');
    await runAction('reserve');
    await runAction('markSold');
    expect(await market.readListing()).toMatchObject({ state: 'sold', isReserved: false });
  });

  it('refuses to mark a running auction with bids as sold', async () => {
    await publishAuctionWithBid();
    expect(await runAction('markSold')).toEqual({ status: 'listingHasBids' });
  });

  it('notifies each bidder once of a withdrawal', async () => {
    await publishAuctionWithBid();
    await runAction('withdraw');
    await runAction('withdraw');
    expect(await market.readNotificationTypes(market.elif)).toEqual(['auctionWithdrawn']);
  });

  it('refuses a withdrawal between the end time and the closing', async () => {
    await publishAuctionWithBid();
    market.advanceTime(DAY_MS);
    expect(await runAction('withdraw')).toEqual({ status: 'auctionEnded' });
  });
});

it('lists an auction again without the bids of its earlier round', async () => {
  const { services, seller, requests } = market;
  await publishAuctionWithBid();
  await runAction('withdraw');
  await relistListing(services, seller, { ...requests.auction, startCents: 500 });
  await market.sendBid(market.paul, 500);
  market.advanceTime(DAY_MS);
  await closeDueAuctions(services);
  expect(await market.readListing()).toMatchObject({ winnerId: market.paul.userId, highBidCents: 500, bidCount: 1 });
});

describe('deleting a listing', () => {
  beforeEach(async () => {
    await publishAuctionWithBid();
    await deleteListing();
  });

  it('notifies the bidders', async () => {
    expect(await market.readNotificationTypes(market.elif)).toEqual(['auctionWithdrawn']);
  });

  it('deletes its photos and bids', async () => {
    await deleteListingBids(market.services, market.listingId);
    expect([...(await market.readCollection('media')), ...(await market.readCollection('bids'))]).toEqual([]);
  });
});
