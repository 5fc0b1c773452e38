import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lichthof/domain/core/time';
import { createInstitution, createMember, writeStoredFields, type TestMember } from '@test/http/httpClient';
import { fillField, PHOTO_BYTES, pressControl } from './actions';
import { startSignedInApp } from './phone';

export async function createTraders() {
  const institution = await createInstitution();
  const [seller, buyer] = await Promise.all([createMember(institution, 'Mira Schneider'), createMember(institution)]);
  return { institution, seller, buyer };
}

export async function createListing(seller: TestMember, fields: object = { mode: 'fixed', priceCents: 1500 }) {
  const id = randomUUID();
  const { key } = await (await seller.upload('listing', PHOTO_BYTES)).json();
  await seller.call('createListing', {
    id,
    title: 'Desk lamp',
    description: '',
    category: 'furniture',
    condition: 'good',
    photoKeys: [key],
    ...fields,
  });
  return id;
}

export function createAuction(seller: TestMember) {
  return createListing(seller, {
    mode: 'auction',
    startCents: 1500,
    incrementCents: 100,
    endsAtMs: Date.now() + 2 * DAY_MS,
  });
}

export function placeBid(bidder: TestMember, listingId: string, amountCents: number) {
  return bidder.call('placeBid', { id: randomUUID(), listingId, amountCents });
}

export function setAuctionEnd(listingId: string, endsAtMs: number) {
  return writeStoredFields(`listings/${listingId}`, { endsAt: new Date(endsAtMs) });
}

export async function openMarket(member: TestMember) {
  await startSignedInApp(member);
  await pressControl(/Market/, 'tab');
}

export async function openListing(member: TestMember) {
  await openMarket(member);
  await pressControl(/Desk lamp/);
}

export async function submitBid(amountText: string) {
  await pressControl(/Bid from/);
  await fillField('Bid in euros', amountText);
  await pressControl('Place bid');
}
