import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@lichthof/domain/core/time';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { placeBid } from '@lichthof/functions/market/placeBid';
import { createListing } from '@lichthof/functions/market/saveListing';
import { createTestBackend } from './testBackend';

export type MarketBackend = Awaited<ReturnType<typeof createMarketBackend>>;

/** Returns a test backend with a seller, two bidders and the requests for one listing in each mode. */
export async function createMarketBackend() {
  const backend = await createTestBackend();
  const { services } = backend;
  const [seller, elif, paul] = await Promise.all([
    backend.createMember('Mira'),
    backend.createMember('Elif'),
    backend.createMember('Paul'),
  ]);
  const listingId = randomUUID();
  const item = {
    id: listingId,
    title: 'Lampe',
    description: '',
    category: 'furniture',
    condition: 'good',
    photoKeys: [await backend.uploadPhoto(seller, 'listing')],
  };
  const requests = {
    fixed: { ...item, mode: 'fixed', priceCents: 1500 },
    auction: {
      ...item,
      mode: 'auction',
      startCents: 1500,
      incrementCents: 100,
      endsAtMs: services.clock.getTimeMs() + DAY_MS,
    },
    swap: { ...item, mode: 'swap', wants: 'Regal' },
  };

  return {
    ...backend,
    seller,
    elif,
    paul,
    listingId,
    requests,
    publishListing: (mode: keyof typeof requests) => requireOk(createListing(services, seller, requests[mode])),
    sendBid: (bidder: Actor, amountCents: number, id = randomUUID()) =>
      placeBid(services, bidder, { id, listingId, amountCents }),
    readListing: () => backend.readDocument(`listings/${listingId}`),
    /** Returns the type of each notification that `actor` received. */
    async readNotificationTypes(actor: Actor) {
      const notifications = await backend.readCollection('notifications');
      return notifications.filter(({ userId }) => userId === actor.userId).map(({ type }) => type);
    },
  };
}
