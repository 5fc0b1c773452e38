import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Actor } from '@lichthof/dev/seed/actors';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { deleteConversationData } from './deleteConversationData';
import { createGroup, ensureGroupMembers, leaveGroup, updateGroup } from './groups';
import { sendMessage } from './messages';

const conversationId = randomUUID();
const DENIED = { code: 'permission-denied' };
let backend: TestBackend;
let admin: Actor;
let elif: Actor;
let paul: Actor;

beforeEach(async () => {
  backend = await createTestBackend();
  [admin, elif, paul] = await Promise.all([
    backend.createMember(),
    backend.createMember('Elif'),
    backend.createMember('Paul'),
  ]);
});

const getIds = (...actors: Actor[]) => actors.map(({ userId }) => userId);
const createIds = (count: number) => Array.from({ length: count }, () => randomUUID());
const startGroup = (memberIds: string[]) =>
  createGroup(backend.services, admin, { id: conversationId, name: 'Thermo', memberIds });
const changeGroup = (changes: object, caller = admin) =>
  updateGroup(backend.services, caller, { conversationId, ...changes });
const leaveAs = (caller: Actor) => leaveGroup(backend.services, caller, { conversationId });
const readGroup = () => backend.readDocument(`conversations/${conversationId}`);
const readNotifiedIds = async () => (await backend.readCollection('notifications')).map(({ userId }) => userId);
const blockAdmin = ({ userId }: Actor) =>
  backend.services.firestore.doc(`blocks/${userId}_${admin.userId}`).set({ userId, blockedId: admin.userId });
const ensureMembers = (memberIds: string[]) =>
  ensureGroupMembers(backend.services, {
    id: conversationId,
    name: 'Team',
    adminId: admin.userId,
    memberIds,
    contextRef: null,
  });

describe('createGroup', () => {
  it('gives a member who blocks the caller no membership and no notification', async () => {
    await blockAdmin(elif);
    expect(await startGroup(getIds(elif, paul))).toEqual({ status: 'ok', omittedCount: 1 });
    expect((await readGroup())?.memberIds).toEqual(getIds(admin, paul));
    expect(await readNotifiedIds()).toEqual(getIds(paul));
  });

  it.each([
    [0, 'noGroupMembers'],
    [200, 'tooManyGroupMembers:200'],
  ])('refuses %i other members', async (count, code) => {
    await expect(startGroup(createIds(count))).rejects.toThrow(code);
  });

  it('changes nothing when repeated after the creator has left', async () => {
    await startGroup(getIds(elif));
    await leaveAs(admin);
    expect(await startGroup(getIds(elif))).toMatchObject({ status: 'ok' });
    expect((await readGroup())?.memberIds).toEqual(getIds(elif));
  });
});

describe('updateGroup', () => {
  beforeEach(() => startGroup(getIds(elif)));

  it('refuses a member who is not the admin', async () => {
    await expect(changeGroup({ name: 'Mine' }, elif)).rejects.toMatchObject(DENIED);
  });

  it('notifies a member who is added again', async () => {
    await leaveAs(elif);
    backend.advanceTime(1000);
    await changeGroup({ addedMemberIds: getIds(elif) });
    expect(await readNotifiedIds()).toEqual(getIds(elif, elif));
  });

  it('leaves out a member who blocks the admin', async () => {
    await blockAdmin(paul);
    expect(await changeGroup({ addedMemberIds: getIds(paul) })).toEqual({ status: 'ok', omittedCount: 1 });
    expect((await readGroup())?.memberIds).toEqual(getIds(admin, elif));
  });

  it('refuses a 201st member', async () => {
    await ensureMembers(createIds(198));
    expect(await changeGroup({ addedMemberIds: getIds(paul) })).toEqual({ status: 'groupFull', limit: 200 });
  });

  it('stops a removed member from sending', async () => {
    await changeGroup({ removedMemberId: elif.userId });
    await expect(
      sendMessage(backend.services, elif, { id: randomUUID(), conversationId, text: 'Hi' }),
    ).rejects.toMatchObject(DENIED);
  });
});

describe('leaveGroup', () => {
  it('makes the longest-standing member the admin', async () => {
    await startGroup(getIds(paul));
    await changeGroup({ addedMemberIds: getIds(elif) });
    await leaveAs(admin);
    expect(await readGroup()).toMatchObject({ adminId: paul.userId, memberIds: getIds(paul, elif) });
  });

  it('deletes the group with its messages and images after the last member', async () => {
    await startGroup(getIds(elif));
    await sendMessage(backend.services, elif, {
      id: randomUUID(),
      conversationId,
      imageKey: await backend.uploadPhoto(elif, 'chat'),
    });
    await leaveAs(admin);
    await leaveAs(elif);
    await deleteConversationData(backend.services, conversationId);
    expect(await Promise.all(['conversations', 'messages', 'media'].map(backend.readCollection))).toEqual([[], [], []]);
  });
});

it('ensureGroupMembers adds each member once', async () => {
  await ensureMembers(getIds(elif));
  await ensureMembers(getIds(elif, paul));
  expect((await readGroup())?.memberIds).toEqual(getIds(admin, elif, paul));
});
