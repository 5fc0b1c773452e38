import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getBlockId } from '@lichthof/domain/core/ids';
import { readRecordedPushes } from '@lichthof/dev/functions/recordingPushSender';
import type { Actor } from '@lichthof/dev/seed/actors';
import { signOut } from '@lichthof/functions/accounts/signOut';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { createComment, markCommentHelpful } from '@lichthof/functions/feed/comments';
import { createPost } from '@lichthof/functions/feed/posts';
import type { PushSender } from '@lichthof/functions/services/pushSender';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { createNotification, deliverNotification } from './inbox';
import { MAX_RETRY_COUNT } from './pushReceipts';
import { registerPushToken } from './pushTokens';

const UNAVAILABLE_SENDER: PushSender = { send: () => Promise.reject(new Error('Unavailable')) };
const postId = randomUUID();
const commentId = randomUUID();
const notificationId = `commentAdded_${commentId}`;
let backend: TestBackend;
let author: Actor;
let reader: Actor;

beforeEach(async () => {
  backend = await createTestBackend();
  [author, reader] = await Promise.all([backend.createMember(), backend.createMember('Elif')]);
  await createPost(backend.services, author, {
    id: postId,
    type: 'idea',
    title: 'Tragwerk',
    body: '',
    tags: [],
    attachmentKeys: [],
  });
});

const sendComment = (caller = reader) =>
  createComment(backend.services, caller, { id: commentId, postId, body: 'Text' });
const markHelpful = (id: string | null) => markCommentHelpful(backend.services, author, { postId, commentId: id });
const registerDevice = (caller: Actor, token: string) =>
  registerPushToken(backend.services, caller, { platform: 'android', token });
const writeDocument = (path: string, fields: object) =>
  backend.services.firestore.doc(path).set(fields, { merge: true });
const readInbox = () => backend.readCollection('notifications');
const readPushes = () => readRecordedPushes(backend.services.firestore, author.userId);

describe('feed events', () => {
  it('notifies the author of a comment once, although the request is repeated', async () => {
    await sendComment();
    await sendComment();
    expect(await readInbox()).toMatchObject([
      { type: 'commentAdded', userId: author.userId, actorName: 'Elif', title: 'Tragwerk', readAt: null },
    ]);
  });

  it('does not notify the author of their own comment', async () => {
    await sendComment(author);
    expect(await readInbox()).toEqual([]);
  });

  it('notifies the member whose comment is marked as helpful', async () => {
    await sendComment();
    await markHelpful(commentId);
    expect(await readInbox()).toContainEqual(
      expect.objectContaining({ type: 'commentMarkedHelpful', userId: reader.userId }),
    );
  });

  it('removes that notification when the mark is cleared', async () => {
    await sendComment();
    await markHelpful(commentId);
    await markHelpful(null);
    expect(await readInbox()).toMatchObject([{ type: 'commentAdded' }]);
  });

  it('removes the notifications of a deleted comment', async () => {
    await sendComment();
    await markHelpful(commentId);
    await deleteContent(backend.services, reader, { targetType: 'comment', targetId: commentId });
    expect(await readInbox()).toEqual([]);
  });

  it('removes the title of a deleted post', async () => {
    await sendComment();
    await deleteContent(backend.services, author, { targetType: 'post', targetId: postId });
    expect(await readInbox()).toMatchObject([{ title: null }]);
  });

  it('keeps the title if the id is deleted as another type', async () => {
    await sendComment();
    await deleteContent(backend.services, reader, { targetType: 'comment', targetId: postId });
    expect(await readInbox()).toMatchObject([{ title: 'Tragwerk' }]);
  });
});

it('keeps the read state when createNotification is repeated', async () => {
  const notifyMember = () =>
    createNotification(backend.services.firestore, {
      id: 'closed',
      type: 'pollClosed',
      userId: author.userId,
      actorId: null,
      target: { type: 'poll', id: 'poll' },
      title: 'Mensa?',
      totalVotes: 3,
      createdAtMs: 0,
    });
  await notifyMember();
  await writeDocument('notifications/closed', { readAt: new Date() });
  await notifyMember();
  expect((await backend.readDocument('notifications/closed'))?.readAt).not.toBeNull();
});

describe('deliverNotification', () => {
  const deliverPush = (pushSender: PushSender = backend.services.pushSender) =>
    deliverNotification({ ...backend.services, pushSender }, notificationId);

  beforeEach(() => Promise.all([registerDevice(author, 'phone'), sendComment()]));

  it('pushes the text and the target', async () => {
    await deliverPush();
    expect(await readPushes()).toEqual([
      {
        platform: 'android',
        token: 'phone',
        title: 'Elif',
        body: 'hat deinen Beitrag „Tragwerk“ kommentiert.',
        data: { userId: author.userId, targetType: 'post', targetId: postId, notificationId },
      },
    ]);
  });

  it('writes in the language of the recipient', async () => {
    await writeDocument(`settings/${author.userId}`, { locale: 'en' });
    await deliverPush();
    expect(await readPushes()).toMatchObject([{ body: 'commented on your post “Tragwerk”.' }]);
  });

  it('pushes to each device', async () => {
    await registerDevice(author, 'tablet');
    await deliverPush();
    expect((await readPushes()).map((push) => push.token).sort()).toEqual(['phone', 'tablet']);
  });

  it('pushes once if the trigger runs twice at the same time', async () => {
    await Promise.all([deliverPush(), deliverPush()]);
    expect(await readPushes()).toHaveLength(1);
  });

  it('keeps the entry but sends no push if its category is off', async () => {
    await writeDocument(`settings/${author.userId}`, { disabledPushCategories: ['comments'] });
    await deliverPush();
    expect(await readPushes()).toEqual([]);
    expect(await readInbox()).toHaveLength(1);
  });

  it('leaves neither entry nor push for a blocked actor', async () => {
    await writeDocument(`blocks/${getBlockId(author.userId, reader.userId)}`, {});
    await deliverPush();
    expect(await readPushes()).toEqual([]);
    expect(await readInbox()).toEqual([]);
  });

  it('sends no push to a suspended member', async () => {
    await writeDocument(`users/${author.userId}`, { status: 'suspended' });
    await deliverPush();
    expect(await readPushes()).toEqual([]);
  });

  it('removes a token that the transport rejects', async () => {
    await deliverPush({ send: async () => 'tokenRejected' });
    expect(await backend.readCollection('pushTokens')).toEqual([]);
  });

  it('keeps the token if the transport is unavailable', async () => {
    await expect(deliverPush(UNAVAILABLE_SENDER)).rejects.toThrow('1 of 1 pushes failed');
    expect(await backend.readCollection('pushTokens')).toHaveLength(1);
  });

  it('repeats only the push that failed when the trigger is retried', async () => {
    await registerDevice(author, 'tablet');
    const send: PushSender['send'] = (push) =>
      (push.token === 'tablet' ? UNAVAILABLE_SENDER : backend.services.pushSender).send(push);
    await expect(deliverPush({ send })).rejects.toThrow('1 of 2 pushes failed');

    await deliverPush();
    await deliverPush();

    expect((await readPushes()).map((push) => push.token).sort()).toEqual(['phone', 'tablet']);
  });

  it('drops a push that fails in every retry', async () => {
    for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount += 1) {
      await expect(deliverPush(UNAVAILABLE_SENDER)).rejects.toThrow('pushes failed');
    }
    await deliverPush();
    expect(await readPushes()).toEqual([]);
  });
});

describe('push tokens', () => {
  beforeEach(() => registerDevice(author, 'phone'));

  it('moves a token to the account that registered it last', async () => {
    await registerDevice(reader, 'phone');
    expect(await backend.readCollection('pushTokens')).toMatchObject([{ userId: reader.userId }]);
  });

  it('removes only the token of the device that signs out', async () => {
    await registerDevice(author, 'tablet');
    await signOut(backend.services, author, { pushToken: 'phone' });
    expect(await backend.readCollection('pushTokens')).toMatchObject([{ token: 'tablet' }]);
  });

  it('keeps a token when another account signs out with it', async () => {
    await signOut(backend.services, reader, { pushToken: 'phone' });
    expect(await backend.readCollection('pushTokens')).toHaveLength(1);
  });

  it('refuses a token with a path separator', async () => {
    await expect(registerDevice(author, 'a/b')).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});
