import { beforeEach, describe, expect, it } from 'vitest';
import { getBlockId } from '@lichthof/domain/core/ids';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { createMarketBackend, type MarketBackend } from '@test/backend/marketBackend';
import { notifySavedSearches } from './notifySavedSearches';
import { saveSearch } from './saveSearch';

let backend: MarketBackend;
beforeEach(async () => {
  backend = await createMarketBackend();
});

function sendSearch(member: Actor, query: string, filter = {}) {
  return saveSearch(backend.services, member, { query, filter });
}

async function saveTenSearches() {
  for (let index = 0; index < 10; index++) await requireOk(sendSearch(backend.elif, `Band ${index}`));
}

describe('saveSearch', () => {
  it('stores the name of the institution in the filter', async () => {
    await sendSearch(backend.elif, 'Lampe', { institutionId: 'lmu' });
    expect(await backend.readCollection('savedSearches')).toMatchObject([{ institution: { shortName: 'LMU' } }]);
  });

  it('refuses an unknown institution', async () => {
    expect(await sendSearch(backend.elif, 'Lampe', { institutionId: 'unknown' })).toEqual({ status: 'notFound' });
  });

  it('stores a repeated search once', async () => {
    await sendSearch(backend.elif, 'Kühlschrank');
    await requireOk(sendSearch(backend.elif, 'kuehlschrank'));
    expect(await backend.readCollection('savedSearches')).toHaveLength(1);
  });

  it('refuses an eleventh search', async () => {
    await saveTenSearches();
    expect(await sendSearch(backend.elif, 'Lampe')).toEqual({ status: 'tooManySavedSearches', limit: 10 });
  });

  it('accepts another search after one of ten was deleted', async () => {
    await saveTenSearches();
    await backend.services.firestore.doc(`savedSearches/${backend.elif.userId}_4`).delete();
    expect(await sendSearch(backend.elif, 'Lampe')).toEqual({ status: 'ok' });
  });
});

describe('a new listing', () => {
  const runTrigger = () => notifySavedSearches(backend.services, backend.listingId);
  const countNotifications = async (member: Actor) => (await backend.readNotificationTypes(member)).length;

  function createBlock({ userId }: Actor, { userId: blockedId }: Actor) {
    return backend.services.firestore.doc(`blocks/${getBlockId(userId, blockedId)}`).set({ userId, blockedId });
  }

  beforeEach(async () => {
    await requireOk(sendSearch(backend.elif, 'Lampe', { city: 'München' }));
    await backend.publishListing('fixed');
  });

  it('notifies only the members whose search matches', async () => {
    await sendSearch(backend.paul, 'Lampe rot');
    await runTrigger();
    expect(await backend.readCollection('notifications')).toMatchObject([
      { type: 'savedSearchMatched', userId: backend.elif.userId, query: 'Lampe', target: { id: backend.listingId } },
    ]);
  });

  it('is matched by the last word of a long description', async () => {
    const words = Array.from({ length: 20 }, (_, index) => `wort${index}`);
    await backend.services.firestore
      .doc(`listings/${backend.listingId}`)
      .update({ description: `${words.join(' ')} Messing` });
    await sendSearch(backend.paul, 'Messing');
    await runTrigger();
    expect(await countNotifications(backend.paul)).toBe(1);
  });

  it('notifies once for two matching searches', async () => {
    await sendSearch(backend.elif, 'lam');
    await runTrigger();
    expect(await countNotifications(backend.elif)).toBe(1);
  });

  it('leaves the notification unchanged when the trigger repeats', async () => {
    await runTrigger();
    const expected = await backend.readCollection('notifications');
    backend.advanceTime(1000);
    await runTrigger();
    expect(await backend.readCollection('notifications')).toEqual(expected);
  });

  it('does not notify its seller', async () => {
    await sendSearch(backend.seller, 'Lampe');
    await runTrigger();
    expect(await countNotifications(backend.seller)).toBe(0);
  });

  it.each([
    ['elif', 'seller'],
    ['seller', 'elif'],
  ] as const)('does not notify if %s blocks %s', async (blocker, blocked) => {
    await createBlock(backend[blocker], backend[blocked]);
    await runTrigger();
    expect(await countNotifications(backend.elif)).toBe(0);
  });

  it.each([{ hidden: true }, { state: 'sold' }])(
    'does not notify if it became %j before the trigger ran',
    async (changes) => {
      await backend.services.firestore.doc(`listings/${backend.listingId}`).update(changes);
      await runTrigger();
      expect(await countNotifications(backend.elif)).toBe(0);
    },
  );
});
