import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where, type QueryConstraint } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { ACTIVE_CLIENTS, setUpRules, type ClientName } from '@test/backend/rulesEnvironment';

const POLL = { creatorId: 'owner', audience: 'tum', anonymous: false, hidden: false };

const rules = setUpRules({
  'polls/named': POLL,
  'polls/anonymous': { ...POLL, anonymous: true, audience: 'all' },
  'polls/hidden': { ...POLL, hidden: true, audience: 'all' },
  'polls/orphaned': { ...POLL, creatorId: null },
  'polls/named/tallies/1_0': { totalVotes: 1 },
  'votes/named_other': { pollId: 'named', userId: 'other', optionIds: ['a'] },
  'votes/anonymous_other': { pollId: 'anonymous', userId: 'other' },
});

function listDocuments(client: ClientName, path: string, ...constraints: QueryConstraint[]) {
  return getDocs(query(collection(rules.getClient(client), path), ...constraints));
}

describe('polls', () => {
  const visibleToTum = [where('hidden', '==', false), where('audience', 'in', ['all', 'tum'])];

  rules.testReaders('polls/named', ['owner', 'other']);
  rules.testReaders('polls/anonymous', ACTIVE_CLIENTS);
  rules.testReaders('polls/hidden', ['owner', 'moderator']);
  rules.testServerOnlyWrites('polls/named');

  it('stay readable without a creator', async () => {
    await assertSucceeds(getDoc(doc(rules.getClient('other'), 'polls/orphaned')));
  });

  it('can be listed for the own institution', async () => {
    await assertSucceeds(listDocuments('other', 'polls', ...visibleToTum));
  });

  it('cannot be listed for another institution', async () => {
    await assertFails(listDocuments('external', 'polls', ...visibleToTum));
  });

  it('can be listed by their creator', async () => {
    await assertSucceeds(listDocuments('owner', 'polls', where('creatorId', '==', 'owner')));
  });
});

describe('tallies', () => {
  rules.testReaders('polls/named/tallies/1_0', ['owner', 'other']);
  rules.testServerOnlyWrites('polls/named/tallies/1_0');
});

describe('votes', () => {
  rules.testReaders('votes/named_other', ['owner', 'other']);
  rules.testReaders('votes/anonymous_other', ['other']);
  rules.testServerOnlyWrites('votes/named_other');

  it('refuse a missing anonymous vote like an existing one', async () => {
    await assertFails(getDoc(doc(rules.getClient('owner'), 'votes/anonymous_external')));
  });

  it('let a member read their own missing vote', async () => {
    await assertSucceeds(getDoc(doc(rules.getClient('external'), 'votes/anonymous_external')));
  });

  it('can be listed for a named poll', async () => {
    await assertSucceeds(listDocuments('owner', 'votes', where('pollId', '==', 'named')));
  });

  it('cannot be listed by another institution', async () => {
    await assertFails(listDocuments('external', 'votes', where('pollId', '==', 'named')));
  });

  it('cannot be listed for an anonymous poll, even by its creator', async () => {
    await assertFails(listDocuments('owner', 'votes', where('pollId', '==', 'anonymous')));
  });
});
