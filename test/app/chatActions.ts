import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createFakeMediaStore, type FakeMediaStore, type FakeMediaStoreMode } from '@lichthof/dev/fakeMediaStore';
import { createMemberPair, writeStoredFields, type TestMember } from '@test/http/httpClient';
import { fillField, PHOTO_BYTES, pressControl, setPickedFiles } from './actions';
import { startSignedInApp } from './phone';

export async function sendMessage(sender: TestMember, conversationId: string, text: string) {
  const id = randomUUID();
  await sender.call('sendMessage', { id, conversationId, text });
  return id;
}

export type DirectChat = Awaited<ReturnType<typeof createDirectChat>>;

/** Creates two members and a direct chat in which Tarek has written "Hello Lena". */
export async function createDirectChat() {
  const [lena, tarek] = await createMemberPair('Tarek Haddad');
  const conversationId: string = (await tarek.call('openDirectConversation', { userId: lena.id })).conversationId;
  return { lena, tarek, conversationId, messageId: await sendMessage(tarek, conversationId, 'Hello Lena') };
}

export async function createGroup(admin: TestMember, name: string, members: TestMember[]) {
  const id = randomUUID();
  await admin.call('createGroup', { id, name, memberIds: members.map((member) => member.id) });
  return id;
}

export function storeBlock(blocker: TestMember, blocked: TestMember) {
  return writeStoredFields(`blocks/${blocker.id}_${blocked.id}`, { userId: blocker.id, blockedId: blocked.id });
}

export const openChatList = () => pressControl(/Chats/, 'tab');

export async function openChatRoom(title: string) {
  await openChatList();
  await pressControl(new RegExp(`^${title} · `));
  await screen.findByLabelText('Message');
}

/** Starts Lena's app and opens her chat with Tarek. Returns the media store, whose mode a test can change. */
export async function startInRoom({ lena }: DirectChat, mode: FakeMediaStoreMode = 'working') {
  const { mediaStore } = await startSignedInApp(lena, {
    overrideServices: (services) => ({ mediaStore: createFakeMediaStore(services.mediaStore, mode) }),
  });
  await openChatRoom('Tarek Haddad');
  await screen.findByText('Hello Lena');
  return mediaStore as FakeMediaStore;
}

export async function writeMessage(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

export async function sendPhoto(caption: string) {
  setPickedFiles({ 'bicycle.png': PHOTO_BYTES });
  await pressControl('Send a photo');
  await pressControl('Choose a photo');
  await fillField('Caption', caption);
  await pressControl('Send');
}
