import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { setUpRules } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'reports/report': { reporterId: 'other', evidence: { owner: { id: 'owner' } } },
  'moderationCases/report': { ownerId: 'owner' },
  'moderationLog/report_hide': { moderatorId: 'moderator' },
  'reportedTargets/post_post': { reporterIds: ['other'] },
  'posts/post': { authorId: 'owner', hidden: false },
});

describe.each(['reports/report', 'moderationCases/report', 'moderationLog/report_hide'])('%s', (path) => {
  rules.testReaders(path, ['moderator']);
  rules.testServerOnlyWrites(path);
});

describe('a moderator', () => {
  it.each([
    ['users/owner', { role: 'moderator' }],
    ['users/owner', { status: 'suspended' }],
    ['posts/post', { hidden: true }],
  ])('cannot change %s to %o directly', async (path, changes) => {
    await assertFails(updateDoc(doc(rules.getClient('moderator'), path), changes));
  });

  it('cannot read the reporters of a target', async () => {
    await assertFails(getDoc(doc(rules.getClient('moderator'), 'reportedTargets/post_post')));
  });

  it('cannot read reports while suspended', async () => {
    await rules.seedDocuments({ 'users/moderator': { role: 'moderator', status: 'suspended' } });
    await assertFails(getDoc(doc(rules.getClient('moderator'), 'reports/report')));
  });
});
