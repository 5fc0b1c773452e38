import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, getDocs, query, where } from 'firebase/firestore';
import { describe, it } from 'vitest';
import { ACTIVE_CLIENTS, setUpRules } from '@test/backend/rulesEnvironment';

const rules = setUpRules({
  'posts/visible': { authorId: 'owner', hidden: false },
  'posts/hidden': { authorId: 'owner', hidden: true },
  'comments/visible': { authorId: 'owner', postId: 'visible', hidden: false },
  'comments/hidden': { authorId: 'owner', postId: 'visible', hidden: true },
  'comments/on-hidden-post': { authorId: 'external', postId: 'hidden', hidden: false },
  'comments/on-deleted-post': { authorId: 'owner', postId: 'deleted', hidden: false },
});

describe('posts', () => {
  rules.testReaders('posts/visible', ACTIVE_CLIENTS);
  rules.testReaders('posts/hidden', ['owner', 'moderator']);
  rules.testServerOnlyWrites('posts/visible');

  it('can be listed with a filter on hidden', async () => {
    await assertSucceeds(getDocs(query(collection(rules.getClient('other'), 'posts'), where('hidden', '==', false))));
  });

  it('cannot be listed without that filter', async () => {
    await assertFails(getDocs(collection(rules.getClient('other'), 'posts')));
  });
});

describe('comments', () => {
  rules.testReaders('comments/visible', ACTIVE_CLIENTS);
  rules.testReaders('comments/hidden', ['owner', 'moderator']);
  rules.testReaders('comments/on-hidden-post', ['owner', 'moderator']);
  rules.testReaders('comments/on-deleted-post', []);
  rules.testServerOnlyWrites('comments/visible');
});
