import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import type { Actor } from '@lichthof/dev/seed/actors';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { createGroup } from '@lichthof/functions/chat/groups';
import { sendMessage } from '@lichthof/functions/chat/messages';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { refreshEmbeddedProfiles } from './refreshEmbeddedProfiles';

const conversationId = randomUUID();
let backend: TestBackend;
let admin: Actor;
let member: Actor;

beforeEach(async () => {
  backend = await createTestBackend();
  [admin, member] = await Promise.all([backend.createMember('Tarek Haddad'), backend.createMember('Elif')]);
  await createGroup(backend.services, admin, { id: conversationId, name: 'Thermo', memberIds: [member.userId] });
});

const sendAs = (sender: Actor) =>
  sendMessage(backend.services, sender, { id: randomUUID(), conversationId, text: 'Hello' });
const readPreview = async () => (await backend.readDocument(`conversations/${conversationId}`))?.lastMessage;

async function renameAdmin() {
  await updateProfile(backend.services, admin, { displayName: 'Sami Haddad', program: 'Physik' });
  await refreshEmbeddedProfiles(backend.services, admin.userId);
}

it('renames the actor of a notification', async () => {
  await renameAdmin();
  expect(await backend.readCollection('notifications')).toMatchObject([{ actorName: 'Sami Haddad' }]);
});

it('renames the sender in the chat list preview', async () => {
  await sendAs(admin);
  await renameAdmin();
  expect(await readPreview()).toMatchObject({ senderName: 'Sami', text: 'Hello' });
});

it('keeps the preview of another sender', async () => {
  await sendAs(member);
  await renameAdmin();
  expect(await readPreview()).toMatchObject({ senderName: 'Elif' });
});
