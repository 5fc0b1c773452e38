import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'vitest';
import { setUpRules, type ClientName } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'listings/lamp': { sellerId: 'other', hidden: false },
  'listings/hidden': { sellerId: 'other', hidden: true },
  'savedListings/owner_gone': { userId: 'owner', listingId: 'gone', savedAt: new Date() },
  'savedListings/suspended_gone': { userId: 'suspended', listingId: 'gone', savedAt: new Date() },
  'savedSearches/owner_0': { userId: 'owner', query: 'Lampe' },
  'savedSearches/suspended_0': { userId: 'suspended', query: 'Lampe' },
});
const getRef = (name: ClientName, path: string) => doc(rules.getClient(name), path);

describe.each([
  ['savedListings', 'gone'],
  ['savedSearches', '0'],
])('%s', (collectionName, idSuffix) => {
  const path = `${collectionName}/owner_${idSuffix}`;
  const listAs = (name: ClientName) =>
    getDocs(query(collection(rules.getClient(name), collectionName), where('userId', '==', 'owner')));

  rules.testReaders(path, ['owner']);

  it('cannot be read by a suspended owner', () =>
    assertFails(getDoc(getRef('suspended', `${collectionName}/suspended_${idSuffix}`))));

  it('can be listed by their owner', () => assertSucceeds(listAs('owner')));

  it('cannot be listed by another member', () => assertFails(listAs('other')));

  it('can be deleted by their owner', () => assertSucceeds(deleteDoc(getRef('owner', path))));

  it.each(['other', 'moderator', 'signedOut'] as const)('cannot be deleted by %s', (name) =>
    assertFails(deleteDoc(getRef(name, path))),
  );
});

describe('saving a listing', () => {
  function saveListing(name: ClientName, id: string, fields = {}) {
    const [userId, listingId] = id.split('_');
    return setDoc(getRef(name, `savedListings/${id}`), { userId, listingId, savedAt: serverTimestamp(), ...fields });
  }

  it('is allowed for the owner', () => assertSucceeds(saveListing('owner', 'owner_lamp')));

  it.each(['other', 'moderator', 'signedOut'] as const)('is refused for %s', (name) =>
    assertFails(saveListing(name, 'owner_lamp')),
  );

  it('is refused for a suspended owner', () => assertFails(saveListing('suspended', 'suspended_lamp')));

  it.each(['missing', 'hidden'])('is refused for a %s listing', (listingId) =>
    assertFails(saveListing('owner', `owner_${listingId}`)),
  );

  it('is refused under an id that differs from the fields', () =>
    assertFails(saveListing('owner', 'owner_copy', { listingId: 'lamp' })));

  it.each([{ userId: 'other' }, { savedAt: new Date(0) }, { note: 'text' }])('is refused with %j', (fields) =>
    assertFails(saveListing('owner', 'owner_lamp', fields)),
  );

  it('can be observed by the owner before it happens', () =>
    assertSucceeds(getDoc(getRef('owner', 'savedListings/owner_lamp'))));
});

describe('a saved search', () => {
  it('cannot be created by its owner', () =>
    assertFails(setDoc(getRef('owner', 'savedSearches/owner_1'), { userId: 'owner', query: 'Lampe' })));

  it('cannot be changed by its owner', () =>
    assertFails(updateDoc(getRef('owner', 'savedSearches/owner_0'), { query: 'Regal' })));
});
