import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { PUSH_CATEGORIES } from '@lichthof/domain/notifications/settings';
import { setUpRules, type ClientName } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'settings/owner': { locale: 'de' },
  'notifications/owner': { userId: 'owner', title: 'Title', readAt: null },
  'notifications/suspended': { userId: 'suspended', title: 'Title', readAt: null },
  'blocks/owner_other': { userId: 'owner', blockedId: 'other' },
});
const getRef = (name: ClientName, path: string) => doc(rules.getClient(name), path);

describe('settings', () => {
  const settings = { locale: 'en', disabledPushCategories: PUSH_CATEGORIES, isFindableByName: false };

  rules.testReaders('settings/owner', ['owner']);

  it('can be written by their owner, with every category', () =>
    assertSucceeds(setDoc(getRef('owner', 'settings/owner'), settings)));

  it.each(['other', 'moderator', 'signedOut'] as const)('cannot be written by %s', (name) =>
    assertFails(setDoc(getRef(name, 'settings/owner'), settings)),
  );

  it('cannot be written by a suspended owner', () =>
    assertFails(setDoc(getRef('suspended', 'settings/suspended'), settings)));

  it.each([
    { locale: 'fr' },
    { disabledPushCategories: ['ads'] },
    { disabledPushCategories: 'messages' },
    { isFindableByName: 'no' },
    { role: 'moderator' },
  ])('refuse %j', (fields) => assertFails(setDoc(getRef('owner', 'settings/owner'), { ...settings, ...fields })));
});

describe('notifications', () => {
  const readMark = { readAt: new Date() };

  rules.testReaders('notifications/owner', ['owner']);
  rules.testServerOnlyWrites('notifications/owner');

  it('can be marked as read by their recipient', () =>
    assertSucceeds(updateDoc(getRef('owner', 'notifications/owner'), readMark)));

  it('cannot be marked as read by another member', () =>
    assertFails(updateDoc(getRef('other', 'notifications/owner'), readMark)));

  it('cannot be marked as read by a suspended recipient', () =>
    assertFails(updateDoc(getRef('suspended', 'notifications/suspended'), readMark)));

  it.each([{ readAt: 'now' }, { title: 'Changed' }])('refuse the change %j', (fields) =>
    assertFails(updateDoc(getRef('owner', 'notifications/owner'), { ...readMark, ...fields })),
  );
});

describe('blocks', () => {
  const listBlocks = (name: ClientName, field: string) =>
    getDocs(query(collection(rules.getClient(name), 'blocks'), where(field, '==', name)));
  const createBlock = (name: ClientName, id: string, fields: object) => setDoc(getRef(name, `blocks/${id}`), fields);
  const block = { userId: 'owner', blockedId: 'external' };

  rules.testReaders('blocks/owner_other', ['owner']);
  rules.testReaders('blocks/moderator_other', []);

  it('can be listed by the blocker', () => assertSucceeds(listBlocks('owner', 'userId')));

  it('cannot be listed by the blocked member', () => assertFails(listBlocks('other', 'blockedId')));

  it('can be created by the blocker', () => assertSucceeds(createBlock('owner', 'owner_external', block)));

  it.each(['other', 'signedOut'] as const)('cannot be created for the blocker by %s', (name) =>
    assertFails(createBlock(name, 'owner_external', block)),
  );

  it('cannot be created by a suspended member', () =>
    assertFails(createBlock('suspended', 'suspended_external', { ...block, userId: 'suspended' })));

  it('need an id that agrees with the fields', () => assertFails(createBlock('owner', 'other_external', block)));

  it('refuse an unknown field', () => assertFails(createBlock('owner', 'owner_external', { ...block, note: 'x' })));

  it('cannot name the blocker as blocked', () =>
    assertFails(createBlock('owner', 'owner_owner', { ...block, blockedId: 'owner' })));

  it('can be deleted by the blocker', () => assertSucceeds(deleteDoc(getRef('owner', 'blocks/owner_other'))));

  it('cannot be deleted by the blocked member', () => assertFails(deleteDoc(getRef('other', 'blocks/owner_other'))));
});
