import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc, deleteDoc, updateDoc, type Firestore } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, it } from 'vitest';

const USERS = {
  owner: { status: 'active', role: 'member', institutionId: 'tum' },
  other: { status: 'active', role: 'member', institutionId: 'tum' },
  external: { status: 'active', role: 'member', institutionId: 'lmu' },
  moderator: { status: 'active', role: 'moderator', institutionId: 'lmu' },
  suspended: { status: 'suspended', role: 'member', institutionId: 'tum' },
};

/** The user id of a seeded account, or a client without one. `external` studies at another institution. */
export type ClientName = keyof typeof USERS | 'signedOut';
export const ALL_CLIENTS = [...Object.keys(USERS), 'signedOut'] as ClientName[];
export const ACTIVE_CLIENTS: ClientName[] = ['owner', 'other', 'external', 'moderator'];

/** Loads the rules into a database of their own. Before each test it holds only the users and `documents`. */
export function setUpRules(documents: Record<string, object> = {}) {
  let environment: RulesTestEnvironment;
  const clients = new Map<ClientName, Firestore>();

  function seedDocuments(documentsByPath: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(Object.entries(documentsByPath).map(([path, fields]) => firestore.doc(path).set(fields)));
    });
  }

  function getClient(name: ClientName) {
    return clients.get(name)!;
  }

  beforeAll(async () => {
    const rules = readFileSync('firebase/firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: { rules },
    });
    for (const name of ALL_CLIENTS) {
      const context =
        name === 'signedOut' ? environment.unauthenticatedContext() : environment.authenticatedContext(name);
      clients.set(name, context.firestore() as unknown as Firestore);
    }
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    const users = Object.entries(USERS).map(([id, user]) => [`users/${id}`, user]);
    await seedDocuments({ ...Object.fromEntries(users), ...documents });
  });
  afterAll(() => environment.cleanup());

  return {
    getClient,
    seedDocuments,
    /** Adds one test per client: exactly `readers` can read the document at `path`. */
    testReaders(path: string, readers: ClientName[]) {
      for (const name of ALL_CLIENTS) {
        const canRead = readers.includes(name);
        it(`${path} ${canRead ? 'can' : 'cannot'} be read by ${name}`, async () => {
          await (canRead ? assertSucceeds : assertFails)(getDoc(doc(getClient(name), path)));
        });
      }
    },
    /** Adds one test per client: none can create, change or delete a document like the one at `path`. */
    testServerOnlyWrites(path: string) {
      it.each(ALL_CLIENTS)(`${path} cannot be written by %s`, async (name) => {
        await assertFails(setDoc(doc(getClient(name), `${path}-new`), documents[path] ?? {}));
        await assertFails(updateDoc(doc(getClient(name), path), { hidden: false }));
        await assertFails(deleteDoc(doc(getClient(name), path)));
      });
    },
  };
}
