import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { deleteAccount, eraseMemberData } from '@lichthof/functions/accountData/deleteAccount';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { createGroup, updateGroup } from '@lichthof/functions/chat/groups';
import { sendMessage } from '@lichthof/functions/chat/messages';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { refreshEmbeddedProfiles } from './refreshEmbeddedProfiles';

const conversationId = randomUUID();
let backend: TestBackend;
let sender: Actor;

beforeEach(async () => {
  backend = await createTestBackend();
  const { services } = backend;
  const admin = await backend.createMember('Tarek');
  sender = await backend.createMember('Elif');
  await requireOk(createGroup(services, admin, { id: conversationId, name: 'Thermo', memberIds: [sender.userId] }));
  await requireOk(sendMessage(services, sender, { id: randomUUID(), conversationId, text: 'Bye' }));
  await requireOk(updateGroup(services, admin, { conversationId, removedMemberId: sender.userId }));
});

const readPreview = async () => (await backend.readDocument(`conversations/${conversationId}`))?.lastMessage;

it('renames the sender in the preview of a group that they have left', async () => {
  await updateProfile(backend.services, sender, { displayName: 'Ela', program: 'Physik' });
  await refreshEmbeddedProfiles(backend.services, sender.userId);
  expect(await readPreview()).toMatchObject({ senderName: 'Ela', text: 'Bye' });
});

it('removes the name of a deleted account from the preview of a group that it had left', async () => {
  await deleteAccount(backend.services, sender, {});
  await eraseMemberData(backend.services, sender.userId);
  expect(await readPreview()).toMatchObject({ senderName: expect.not.stringContaining('Elif'), text: 'Bye' });
});
