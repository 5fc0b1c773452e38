import { assertFails } from '@firebase/rules-unit-testing';
import { collection, doc, getDocs, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { ACTIVE_CLIENTS, ALL_CLIENTS, setUpRules } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'institutions/tum': { name: 'TUM' },
  'directories/institutions': {},
  'profiles/owner': { displayName: 'Lena' },
});

describe('institutions', () => {
  rules.testReaders('institutions/tum', ALL_CLIENTS);
  rules.testServerOnlyWrites('institutions/tum');
});

describe('directories', () => {
  rules.testReaders('directories/institutions', ACTIVE_CLIENTS);
  rules.testServerOnlyWrites('directories/institutions');
});

describe('users', () => {
  rules.testReaders('users/owner', ['owner']);
  rules.testReaders('users/suspended', ['suspended']);
  rules.testServerOnlyWrites('users/owner');

  it('does not let a member change their own role', async () => {
    await assertFails(updateDoc(doc(rules.getClient('owner'), 'users/owner'), { role: 'moderator' }));
  });

  it('does not let a suspended member change their own status', async () => {
    await assertFails(updateDoc(doc(rules.getClient('suspended'), 'users/suspended'), { status: 'active' }));
  });
});

describe('profiles', () => {
  rules.testReaders('profiles/owner', ACTIVE_CLIENTS);
  rules.testServerOnlyWrites('profiles/owner');

  it('cannot be listed', async () => {
    await assertFails(getDocs(collection(rules.getClient('other'), 'profiles')));
  });
});
