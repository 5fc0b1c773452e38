import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs, query, where, type QueryConstraint } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { ACTIVE_CLIENTS, setUpRules, type ClientName } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'projects/visible': { ownerId: 'owner', hidden: false },
  'projects/hidden': { ownerId: 'owner', hidden: true },
  'applications/visible_other': { ownerId: 'owner', applicantId: 'other', hidden: false },
  'applications/visible_external': { ownerId: 'owner', applicantId: 'external', hidden: true },
  'applications/visible_suspended': { ownerId: 'owner', applicantId: 'suspended', hidden: false },
});

function listDocuments(client: ClientName, path: string, ...filters: QueryConstraint[]) {
  return getDocs(query(collection(rules.getClient(client), path), ...filters));
}

describe('projects', () => {
  rules.testReaders('projects/visible', ACTIVE_CLIENTS);
  rules.testReaders('projects/hidden', ['owner', 'moderator']);
  rules.testServerOnlyWrites('projects/visible');

  it('can be listed without the filter on hidden only by their owner', async () => {
    await assertSucceeds(listDocuments('owner', 'projects', where('ownerId', '==', 'owner')));
    await assertFails(listDocuments('other', 'projects', where('ownerId', '==', 'owner')));
  });
});

describe('applications', () => {
  rules.testReaders('applications/visible_other', ['owner', 'other']);
  rules.testReaders('applications/visible_external', ['external']);
  rules.testReaders('applications/visible_suspended', ['owner']);
  rules.testReaders('applications/missing_other', ['other']);
  rules.testServerOnlyWrites('applications/visible_other');

  it('can be listed by project owner only by that owner', async () => {
    const filters = [where('ownerId', '==', 'owner'), where('hidden', '==', false)];
    await assertSucceeds(listDocuments('owner', 'applications', ...filters));
    await assertFails(listDocuments('other', 'applications', ...filters));
  });

  it('can be listed by applicant only by that applicant', async () => {
    await assertSucceeds(listDocuments('other', 'applications', where('applicantId', '==', 'other')));
    await assertFails(listDocuments('external', 'applications', where('applicantId', '==', 'other')));
  });
});
