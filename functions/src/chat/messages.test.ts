import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getDirectConversationId } from '@lichthof/domain/chat/conversations';
import { getConversationsQuery, getVisibleMessagesQuery } from '@lichthof/domain/chat/queries';
import type { Message } from '@lichthof/domain/chat/messages';
import { readRecordedPushes } from '@lichthof/dev/functions/recordingPushSender';
import type { Actor } from '@lichthof/dev/seed/actors';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { refreshEmbeddedProfiles } from '@lichthof/functions/content/refreshEmbeddedProfiles';
import { fetchItems } from '@lichthof/functions/core/firestore';
import { readMedia } from '@lichthof/functions/media/getMedia';
import { registerPushToken } from '@lichthof/functions/notifications/pushTokens';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { ensureDirectConversation, openDirectConversation } from './directConversations';
import { sendMessage } from './messages';
import { pushMessage } from './pushMessage';

const DENIED = { code: 'permission-denied' };
const messageId = randomUUID();
let backend: TestBackend;
let lena: Actor;
let tarek: Actor;
let conversationId: string;

beforeEach(async () => {
  backend = await createTestBackend();
  [lena, tarek] = await Promise.all([backend.createMember(), backend.createMember('Tarek')]);
  conversationId = getDirectConversationId(lena.userId, tarek.userId);
});

const openChat = (caller = lena, { userId }: { userId: string } = tarek) =>
  openDirectConversation(backend.services, caller, { userId });
const sendAs = (caller: Actor, fields: object = {}) =>
  sendMessage(backend.services, caller, { id: messageId, conversationId, text: 'Hello', ...fields });
const deleteAs = (caller: Actor) =>
  deleteContent(backend.services, caller, { targetType: 'message', targetId: messageId });
const readConversation = () => backend.readDocument(`conversations/${conversationId}`);
const listConversations = ({ userId }: Actor) =>
  fetchItems(backend.services.firestore, getConversationsQuery(userId), 20);
const blockLena = () =>
  backend.services.firestore
    .doc(`blocks/${tarek.userId}_${lena.userId}`)
    .set({ userId: tarek.userId, blockedId: lena.userId });

describe('direct conversations', () => {
  it('creates one conversation if both members open it at once', async () => {
    const results = await Promise.all([openChat(lena, tarek), openChat(tarek, lena)]);
    expect(results).toEqual([
      { status: 'ok', conversationId },
      { status: 'ok', conversationId },
    ]);
    expect(await backend.readCollection('conversations')).toHaveLength(1);
  });

  it('lists a conversation only from its first message', async () => {
    await openChat();
    expect(await listConversations(tarek)).toEqual([]);
    await sendAs(lena);
    expect(await listConversations(tarek)).toHaveLength(1);
  });

  it('lists an empty conversation with showToBoth', async () => {
    await openChat();
    await ensureDirectConversation(backend.services, tarek.userId, lena.userId, { showToBoth: true });
    expect(await listConversations(tarek)).toHaveLength(1);
  });

  it('refuses to open across a block in both directions', async () => {
    await blockLena();
    expect([await openChat(lena, tarek), await openChat(tarek, lena)]).toEqual([
      { status: 'blocked' },
      { status: 'blocked' },
    ]);
  });

  it('answers notFound for an unknown member', async () => {
    expect(await openChat(lena, { userId: randomUUID() })).toEqual({ status: 'notFound' });
  });

  it('follows a changed profile', async () => {
    await openChat();
    await updateProfile(backend.services, tarek, { displayName: 'Tarek H.', program: 'Physik' });
    await refreshEmbeddedProfiles(backend.services, tarek.userId);
    expect((await readConversation())?.profiles.second.displayName).toBe('Tarek H.');
  });
});

describe('sendMessage', () => {
  beforeEach(() => openChat());

  it('stores and counts a repeated request once', async () => {
    const results = [...(await Promise.all([sendAs(lena), sendAs(lena)])), await sendAs(lena)];
    expect(results.map(({ status }) => status)).toEqual(['ok', 'ok', 'ok']);
    expect(await readConversation()).toMatchObject({ messageCount: 1, messageCountBySender: { [lena.userId]: 1 } });
  });

  it('accepts the repeat of a message that was sent before a block', async () => {
    await sendAs(lena);
    await blockLena();
    expect(await sendAs(lena)).toEqual({ status: 'ok', message: null });
  });

  it('does not restore a deleted image message on a repeat', async () => {
    const imageKey = await backend.uploadPhoto(lena, 'chat');
    await sendAs(lena, { imageKey });
    await deleteAs(lena);
    expect(await sendAs(lena, { imageKey })).toEqual({ status: 'ok', message: null });
  });

  it("refuses the id of another member's message", async () => {
    await sendAs(lena);
    await expect(sendAs(tarek)).rejects.toMatchObject({ code: 'already-exists' });
  });

  it('counts every one of 20 simultaneous messages', async () => {
    await Promise.all(Array.from({ length: 20 }, () => sendAs(lena, { id: randomUUID() })));
    expect((await readConversation())?.messageCount).toBe(20);
  });

  it('keeps the order if the clock moves backwards', async () => {
    await sendAs(lena, { text: 'First' });
    backend.advanceTime(-1000);
    await sendAs(tarek, { id: randomUUID(), text: 'Second' });
    const messages = await fetchItems<Message>(backend.services.firestore, getVisibleMessagesQuery(conversationId), 20);
    expect(messages.map(({ text }) => text)).toEqual(['Second', 'First']);
  });

  it('pins the latest linked item', async () => {
    const contextRef = { type: 'listing', id: 'lamp' };
    await sendAs(lena, { contextRef });
    await sendAs(tarek, { id: randomUUID() });
    expect((await readConversation())?.contextRef).toEqual(contextRef);
  });

  it('refuses messages across a block in both directions', async () => {
    await blockLena();
    expect([await sendAs(lena), await sendAs(tarek)]).toEqual([{ status: 'blocked' }, { status: 'blocked' }]);
  });

  it('refuses a non-member', async () => {
    await expect(sendAs(await backend.createMember())).rejects.toMatchObject(DENIED);
  });

  it.each([
    ['blank', ' \u200B', 'text: required'],
    ['overlong', '😀'.repeat(4001), 'text: tooLong:4000'],
  ])('refuses %s text', async (_name, text, error) => {
    await expect(sendAs(lena, { text })).rejects.toThrow(error);
  });

  it('serves an image only to members', async () => {
    const key = await backend.uploadPhoto(lena, 'chat');
    await sendAs(lena, { text: null, imageKey: key });
    const downloadAs = ({ userId }: Actor) => readMedia(backend.services, userId, { key, size: 'original' });
    await expect(downloadAs(tarek)).resolves.toMatchObject({ contentType: 'image/jpeg' });
    await expect(downloadAs(await backend.createMember())).rejects.toMatchObject(DENIED);
  });
});

describe('deleting a message', () => {
  beforeEach(async () => {
    await openChat();
    await sendAs(lena, { imageKey: await backend.uploadPhoto(lena, 'chat') });
  });

  it('erases its text, image and preview', async () => {
    await deleteAs(lena);
    expect(await backend.readDocument(`messages/${messageId}`)).toMatchObject({
      isDeleted: true,
      text: null,
      imageKey: null,
    });
    expect((await readConversation())?.lastMessage).toMatchObject({ isDeleted: true, text: null, hasImage: false });
    expect(await backend.readCollection('media')).toEqual([]);
  });

  it('keeps the preview of a later message', async () => {
    await sendAs(tarek, { id: randomUUID(), text: 'Later' });
    await deleteAs(lena);
    expect((await readConversation())?.lastMessage.text).toBe('Later');
  });

  it('is refused for the recipient', async () => {
    await expect(deleteAs(tarek)).rejects.toMatchObject(DENIED);
  });
});

describe('pushMessage', () => {
  const readPushes = ({ userId }: Actor) => readRecordedPushes(backend.services.firestore, userId);

  beforeEach(async () => {
    await Promise.all(
      [lena, tarek].map((actor) =>
        registerPushToken(backend.services, actor, { platform: 'ios', token: actor.userId }),
      ),
    );
    await openChat();
    await sendAs(lena);
  });

  it('names the sender and leaves out the text', async () => {
    await pushMessage(backend.services, messageId);
    expect(await readPushes(tarek)).toMatchObject([{ title: 'Lena Hoffmann', body: 'hat eine Nachricht gesendet.' }]);
  });

  it('skips the sender', async () => {
    await pushMessage(backend.services, messageId);
    expect(await readPushes(lena)).toEqual([]);
  });

  it('pushes once if the trigger runs twice', async () => {
    await pushMessage(backend.services, messageId);
    await pushMessage(backend.services, messageId);
    expect(await readPushes(tarek)).toHaveLength(1);
  });

  it.each([
    [
      'has muted the chat',
      () =>
        backend.services.firestore
          .collection('readPositions')
          .add({ userId: tarek.userId, conversationId, isMuted: true }),
    ],
    ['blocks the sender', blockLena],
  ])('skips a member who %s', async (_name, arrange) => {
    await arrange();
    await pushMessage(backend.services, messageId);
    expect(await readPushes(tarek)).toEqual([]);
  });
});
