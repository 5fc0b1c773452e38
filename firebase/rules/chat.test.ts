import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { setUpRules, type ClientName } from '@test/backend/rulesEnvironment';

const memberIds = ['owner', 'other', 'suspended'];
const rules = setUpRules({
  'conversations/group': { memberIds, hidden: false },
  'conversations/hidden': { memberIds, hidden: true },
  'messages/visible': { conversationId: 'group', senderId: 'owner', hidden: false },
  'messages/hidden': { conversationId: 'group', senderId: 'owner', hidden: true },
  'readPositions/owner_group': { userId: 'owner', conversationId: 'group' },
});

function listVisible(name: ClientName, collectionName: string, ...filter: Parameters<typeof where>) {
  return getDocs(
    query(collection(rules.getClient(name), collectionName), where('hidden', '==', false), where(...filter)),
  );
}

describe('conversations', () => {
  rules.testReaders('conversations/group', ['owner', 'other']);
  rules.testServerOnlyWrites('conversations/group');

  it('cannot be read while hidden', async () => {
    await assertFails(getDoc(doc(rules.getClient('owner'), 'conversations/hidden')));
  });

  it('can be listed only for the own membership', async () => {
    await assertSucceeds(listVisible('other', 'conversations', 'memberIds', 'array-contains', 'other'));
    await assertFails(listVisible('external', 'conversations', 'memberIds', 'array-contains', 'other'));
  });
});

describe('messages', () => {
  rules.testReaders('messages/visible', ['owner', 'other']);
  rules.testReaders('messages/hidden', ['owner']);
  rules.testServerOnlyWrites('messages/visible');

  it('cannot be listed by a removed member', async () => {
    await assertSucceeds(listVisible('other', 'messages', 'conversationId', '==', 'group'));
    await rules.seedDocuments({ 'conversations/group': { memberIds: ['owner'], hidden: false } });
    await assertFails(listVisible('other', 'messages', 'conversationId', '==', 'group'));
  });
});

describe('readPositions', () => {
  function writePosition(name: ClientName, fields: object = {}, id = `${name}_group`) {
    const position = {
      userId: name,
      conversationId: 'group',
      readCount: 3,
      readCountBySender: { owner: 3 },
      isMuted: true,
    };
    return setDoc(doc(rules.getClient(name), 'readPositions', id), {
      ...position,
      updatedAt: serverTimestamp(),
      ...fields,
    });
  }

  rules.testReaders('readPositions/owner_group', ['owner']);

  it('can be listed only by their member', async () => {
    const listPositions = (name: ClientName) =>
      getDocs(query(collection(rules.getClient(name), 'readPositions'), where('userId', '==', 'owner')));
    await assertSucceeds(listPositions('owner'));
    await assertFails(listPositions('other'));
  });

  it('can be written by a member of the conversation', async () => {
    await assertSucceeds(writePosition('other'));
  });

  it.each(['external', 'suspended', 'signedOut'] as const)('cannot be written by %s', async (name) => {
    await assertFails(writePosition(name));
  });

  it('cannot be written for another member', async () => {
    await assertFails(writePosition('other', { userId: 'owner' }, 'owner_group'));
  });

  it('needs an id that agrees with its fields', async () => {
    await assertFails(writePosition('other', {}, 'owner_group'));
  });

  it.each([
    { readCount: -1 },
    { readCount: '3' },
    { readCountBySender: 3 },
    { isMuted: 1 },
    { updatedAt: 0 },
    { role: 'admin' },
  ])('cannot hold %o', async (fields) => {
    await assertFails(writePosition('other', fields));
  });
});
