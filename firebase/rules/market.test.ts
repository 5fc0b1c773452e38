import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs, query, where, type QueryConstraint } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { ACTIVE_CLIENTS, setUpRules } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'listings/visible': { sellerId: 'owner', hidden: false },
  'listings/hidden': { sellerId: 'owner', hidden: true },
  'bids/visible': { bidderId: 'owner', listingId: 'visible' },
  'bids/on-hidden-listing': { bidderId: 'other', listingId: 'hidden' },
  'bids/on-deleted-listing': { bidderId: 'owner', listingId: 'deleted' },
});

describe('listings', () => {
  const fetchListings = (client: 'owner' | 'other', filter: QueryConstraint) =>
    getDocs(query(collection(rules.getClient(client), 'listings'), filter));

  rules.testReaders('listings/visible', ACTIVE_CLIENTS);
  rules.testReaders('listings/hidden', ['owner', 'moderator']);
  rules.testServerOnlyWrites('listings/visible');

  it('can be listed with a filter on hidden', async () => {
    await assertSucceeds(fetchListings('other', where('hidden', '==', false)));
  });

  it('can be listed without that filter by their seller', async () => {
    await assertSucceeds(fetchListings('owner', where('sellerId', '==', 'owner')));
  });

  it('cannot be listed without that filter by another member', async () => {
    await assertFails(fetchListings('other', where('sellerId', '==', 'owner')));
  });
});

describe('bids', () => {
  rules.testReaders('bids/visible', ACTIVE_CLIENTS);
  rules.testReaders('bids/on-hidden-listing', ['owner', 'moderator']);
  rules.testReaders('bids/on-deleted-listing', []);
  rules.testServerOnlyWrites('bids/visible');
});
