import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createInstitution, createMember, type TestMember } from '@test/http/httpClient';
import { fillField, pressControl } from './actions';

export async function sendMessage(sender: TestMember, conversationId: string, text: string) {
  const id = randomUUID();
  await sender.call('sendMessage', { id, conversationId, text });
  return id;
}

export type DirectChat = Awaited<ReturnType<typeof createDirectChat>>;

/** Creates two members and a direct chat in which Tarek has written "Hello Lena". */
export async function createDirectChat() {
  const institution = await createInstitution();
  const [lena, tarek] = await Promise.all([createMember(institution), createMember(institution, 'Tarek Haddad')]);
  const conversationId: string = (await tarek.call('openDirectConversation', { userId: lena.id })).conversationId;
  return { lena, tarek, conversationId, messageId: await sendMessage(tarek, conversationId, 'Hello Lena') };
}

export async function createGroup(admin: TestMember, name: string, members: TestMember[]) {
  const id = randomUUID();
  await admin.call('createGroup', { id, name, memberIds: members.map((member) => member.id) });
  return id;
}

export const openChatList = () => pressControl(/Chats/, 'tab');

export async function openChatRoom(title: string) {
  await openChatList();
  await pressControl(new RegExp(`^${title} · `));
  await screen.findByLabelText('Message');
}

export async function writeMessage(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}
