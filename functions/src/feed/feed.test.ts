import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '@lichthof/domain/core/time';
import { ANONYMOUS_CALLER, createAccount, type Actor } from '@lichthof/dev/seed/actors';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { refreshEmbeddedProfiles } from '@lichthof/functions/content/refreshEmbeddedProfiles';
import type { Caller } from '@lichthof/functions/core/operation';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { createComment, deletePostComments, markCommentHelpful, updateComment } from './comments';
import { createPost, updatePost } from './posts';

const FIELDS = { type: 'question', title: 'Title', body: 'Body', tags: [], attachmentKeys: [] };
const DENIED = { code: 'permission-denied' };
const postId = randomUUID();
const commentId = randomUUID();
let backend: TestBackend;
let author: Actor;
let reader: Actor;

beforeEach(async () => {
  backend = await createTestBackend();
  [author, reader] = await Promise.all([backend.createMember(), backend.createMember('Elif')]);
});

const publishPost = (fields = {}, caller: Caller = author) =>
  createPost(backend.services, caller, { ...FIELDS, id: postId, ...fields });
const sendComment = (id = commentId) => createComment(backend.services, reader, { id, postId, body: 'Comment' });
const deleteItem = (caller: Actor, targetType: string, targetId: string) =>
  deleteContent(backend.services, caller, { targetType, targetId });
const readPost = () => backend.readDocument(`posts/${postId}`);

describe('createPost', () => {
  it('refuses a caller who is signed out', async () => {
    await expect(publishPost({}, ANONYMOUS_CALLER)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('refuses an account without a profile', async () => {
    await expect(publishPost({}, await createAccount(backend.services, 'new@tum.de'))).rejects.toMatchObject(DENIED);
  });

  it('refuses a suspended member', async () => {
    await backend.services.firestore.doc(`users/${author.userId}`).update({ status: 'suspended' });
    await expect(publishPost()).rejects.toMatchObject(DENIED);
  });

  it('names the limit of a body that is too long', async () => {
    await expect(publishPost({ body: 'a'.repeat(5001) })).rejects.toThrow('body: tooLong:5000');
  });

  it('changes nothing when it is repeated', async () => {
    await publishPost();
    expect(await publishPost({ title: 'Other' })).toEqual({ status: 'ok' });
    expect(await backend.readCollection('posts')).toMatchObject([{ title: 'Title' }]);
  });

  it('does not restore a deleted post when it is repeated', async () => {
    await publishPost();
    await deleteItem(author, 'post', postId);
    expect(await publishPost()).toEqual({ status: 'ok' });
    expect(await readPost()).toBeUndefined();
  });

  it('refuses the upload of another member', async () => {
    await expect(publishPost({ attachmentKeys: [await backend.uploadPhoto(reader, 'post')] })).rejects.toMatchObject(
      DENIED,
    );
  });

  it('refuses a file that another post uses', async () => {
    const attachmentKeys = [await backend.uploadPhoto(author, 'post')];
    await publishPost({ attachmentKeys });
    await expect(publishPost({ id: randomUUID(), attachmentKeys })).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it('names the uploads that have expired', async () => {
    expect(await publishPost({ attachmentKeys: ['purged'] })).toEqual({ status: 'uploadExpired', keys: ['purged'] });
  });

  it('refuses the 31st post in an hour', async () => {
    for (let index = 0; index < 30; index += 1) await publishPost({ id: randomUUID() });
    expect(await publishPost()).toEqual({ status: 'rateLimited', retryAfterMs: HOUR_MS });
  });
});

describe('updatePost', () => {
  it('refuses a member who is not the author', async () => {
    await publishPost();
    await expect(updatePost(backend.services, reader, { ...FIELDS, postId })).rejects.toMatchObject(DENIED);
  });

  it('deletes an attachment that was removed', async () => {
    await publishPost({ attachmentKeys: [await backend.uploadPhoto(author, 'post')] });
    await updatePost(backend.services, author, { ...FIELDS, postId });
    expect(await backend.readCollection('media')).toEqual([]);
  });

  it('does not mark an unchanged post as edited', async () => {
    await publishPost();
    await updatePost(backend.services, author, { ...FIELDS, postId });
    expect(await readPost()).toMatchObject({ editedAt: null });
  });
});

describe('deleting a post', () => {
  it('refuses a member who is not the author', async () => {
    await publishPost();
    await expect(deleteItem(reader, 'post', postId)).rejects.toMatchObject(DENIED);
  });

  it('deletes its media', async () => {
    await publishPost({ attachmentKeys: [await backend.uploadPhoto(author, 'post')] });
    await deleteItem(author, 'post', postId);
    expect(await backend.readCollection('media')).toEqual([]);
  });

  it('deletes more comments than one page holds', async () => {
    const { firestore } = backend.services;
    const batch = firestore.batch();
    for (let index = 0; index < 210; index += 1) batch.create(firestore.collection('comments').doc(), { postId });
    await batch.commit();
    await deletePostComments(backend.services, postId);
    expect(await backend.readCollection('comments')).toEqual([]);
  });
});

describe('comments', () => {
  beforeEach(() => publishPost());

  it('counts a comment once when its request arrives twice at the same time', async () => {
    await Promise.all([sendComment(), sendComment()]);
    expect(await readPost()).toMatchObject({ commentCount: 1 });
  });

  it('refuses a comment on a deleted post', async () => {
    await deleteItem(author, 'post', postId);
    expect(await sendComment()).toEqual({ status: 'notFound' });
  });

  it('refuses a comment from a member whom the author blocks', async () => {
    await backend.services.firestore.doc(`blocks/${author.userId}_${reader.userId}`).set({});
    expect(await sendComment()).toEqual({ status: 'blocked' });
  });

  it('lets only its author edit a comment', async () => {
    await sendComment();
    await expect(updateComment(backend.services, author, { commentId, body: 'Changed' })).rejects.toMatchObject(DENIED);
  });

  it('lets only the author of the post mark a comment', async () => {
    await sendComment();
    await expect(markCommentHelpful(backend.services, reader, { postId, commentId })).rejects.toMatchObject(DENIED);
  });

  it('does not mark a comment of another post', async () => {
    const otherPostId = randomUUID();
    await publishPost({ id: otherPostId });
    await sendComment();
    expect(await markCommentHelpful(backend.services, author, { postId: otherPostId, commentId })).toEqual({
      status: 'notFound',
    });
  });

  it('does not mark a comment of a hidden post', async () => {
    await sendComment();
    await backend.services.firestore.doc(`posts/${postId}`).update({ hidden: true });
    expect(await markCommentHelpful(backend.services, author, { postId, commentId })).toEqual({ status: 'notFound' });
  });

  it('clears the mark when the helpful comment is deleted', async () => {
    await sendComment();
    await markCommentHelpful(backend.services, author, { postId, commentId });
    await deleteItem(reader, 'comment', commentId);
    expect(await readPost()).toMatchObject({ helpfulCommentId: null, commentCount: 0 });
  });
});

it('copies a changed profile into existing posts', async () => {
  await publishPost();
  await updateProfile(backend.services, author, { displayName: 'Lena Neu', program: 'Chemie' });
  await refreshEmbeddedProfiles(backend.services, author.userId);
  expect(await readPost()).toMatchObject({ author: { displayName: 'Lena Neu', program: 'Chemie' } });
});
