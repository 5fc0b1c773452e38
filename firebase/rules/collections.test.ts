import { readFileSync } from 'node:fs';
import { assertFails } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { ALL_CLIENTS, setUpRules } from '@test/backend/rulesEnvironment';
import { findSourcePaths } from '@test/backend/sourceFiles';

// The rules have no match block for these.
const SERVER_ONLY = [
  'accountDeletions',
  'crashReports',
  'emailAddresses',
  'media',
  'pushReceipts',
  'pushTokens',
  'rateCounters',
  'reportedTargets',
  'searchIndex',
  'signInChallenges',
  'tombstones',
];
// The other files in this directory test who reads these, and what an owner writes.
const CLIENT_READABLE = [
  'applications',
  'bids',
  'blocks',
  'comments',
  'conversations',
  'directories',
  'institutions',
  'listings',
  'messages',
  'moderationCases',
  'moderationLog',
  'notifications',
  'polls',
  'posts',
  'profiles',
  'projects',
  'readPositions',
  'reports',
  'savedListings',
  'savedSearches',
  'settings',
  'tallies',
  'users',
  'votes',
];
const COLLECTIONS = [...SERVER_ONLY, ...CLIENT_READABLE];
const OWNED_FIELDS = { ownerId: 'owner', userId: 'owner', hidden: false };
const COLLECTION_USAGE =
  /(?:\bcollection: |\.collection\(|createFieldQuery\(|getDocumentRef(?:<\w+>)?\(firestore, )'(\w+)'/g;

const getPath = (name: string) => `${name === 'tallies' ? 'polls/owner/' : ''}${name}/owner`;

function findNames(filePaths: string[], pattern: RegExp) {
  const text = filePaths.map((filePath) => readFileSync(filePath, 'utf8')).join('\n');
  return new Set(Array.from(text.matchAll(pattern), ([, name]) => name!));
}

describe('the lists of collections', () => {
  it('name every collection of the source and of the rules', () => {
    const usedNames = findNames(findSourcePaths(), COLLECTION_USAGE);
    expect(new Set([...usedNames, ...CLIENT_READABLE])).toEqual(new Set(COLLECTIONS));
  });

  it('name as readable exactly the collections that have a match block', () => {
    expect(findNames(['firebase/firestore.rules'], /match \/(?!databases)(\w+)\//g)).toEqual(new Set(CLIENT_READABLE));
  });

  it('agree with docs/data-and-access.md', () => {
    expect(findNames(['docs/data-and-access.md'], /^\| `(\w+)`/gm)).toEqual(new Set(COLLECTIONS));
  });
});

describe('every collection', () => {
  const rules = setUpRules(
    Object.fromEntries(COLLECTIONS.filter((name) => name !== 'users').map((name) => [getPath(name), OWNED_FIELDS])),
  );

  it.each(ALL_CLIENTS)('that is for the server refuses a read by %s', async (clientName) => {
    for (const name of SERVER_ONLY) await assertFails(getDoc(doc(rules.getClient(clientName), getPath(name))));
  });

  it.each(ALL_CLIENTS)("refuses a write by %s to the server's or another member's document", async (clientName) => {
    const attempts = (clientName === 'owner' ? SERVER_ONLY : COLLECTIONS).flatMap((name) => {
      const client = rules.getClient(clientName);
      const ref = doc(client, getPath(name));
      return [setDoc(doc(client, `${ref.path}_new`), OWNED_FIELDS), setDoc(ref, OWNED_FIELDS), deleteDoc(ref)];
    });
    await Promise.all(attempts.map(assertFails));
  });
});
