import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { PHOTO_BYTES, pressControl } from '@test/app/actions';
import {
  createDirectChat,
  createGroup,
  openChatList,
  sendMessage,
  startInRoom,
  type DirectChat,
} from '@test/app/chatActions';
import { readPhoneStorage, startSignedInApp, waitUntilStored } from '@test/app/phone';

// Only a cached message has this field.
const MESSAGE_FIELD = 'sentAtMs';
let chat: DirectChat;

beforeEach(async () => {
  chat = await createDirectChat();
});

const deleteAsTarek = (targetId: string) => chat.tarek.call('deleteContent', { targetType: 'message', targetId });
const waitUntilErased = (text: string) => waitFor(async () => expect(await readPhoneStorage()).not.toContain(text));

it('replaces a deleted own message with a placeholder', async () => {
  await sendMessage(chat.lena, chat.conversationId, 'Wrong chat');
  await startInRoom(chat);
  fireEvent(screen.getByText('Wrong chat'), 'longPress');
  await pressControl('Delete');
  await screen.findByText('Delete message?');
  await pressControl('Delete');
  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Wrong chat')).not.toBeOnTheScreen();
});

it('erases the cached text of a message that is deleted after the room was closed', async () => {
  await startInRoom(chat);
  await waitUntilStored(MESSAGE_FIELD);
  await pressControl('Back');
  await deleteAsTarek(chat.messageId);
  await screen.findByText('Message deleted');
  await waitUntilErased('Hello Lena');
});

it('erases the cached text in a conversation that is not among the recent ones', async () => {
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, (_, index) => createGroup(chat.tarek, `Group ${index}`, [chat.lena])),
  );
  await startSignedInApp(chat.lena);
  await openChatList();
  await pressControl('Direct', 'tab');
  await pressControl(/^Tarek Haddad · /);
  await waitUntilStored(MESSAGE_FIELD);
  await pressControl('Back');
  await pressControl(/Feed/, 'tab');

  await deleteAsTarek(chat.messageId);

  await waitUntilErased('Hello Lena');
});

it('erases a photo from every cache while another screen covers its room', async () => {
  const id = randomUUID();
  const { key: imageKey } = await (await chat.tarek.upload('chat', PHOTO_BYTES)).json();
  await chat.tarek.call('sendMessage', { id, conversationId: chat.conversationId, imageKey });
  await startInRoom(chat);
  await waitUntilStored(imageKey);
  await pressControl(/^Tarek Haddad · Physik/);
  jest.mocked(Image).clearMemoryCache.mockClear();
  jest.mocked(Image).clearDiskCache.mockClear();

  await deleteAsTarek(id);

  await waitUntilErased(imageKey);
  expect(jest.mocked(Image).clearMemoryCache.mock.calls).toHaveLength(1);
  expect(jest.mocked(Image).clearDiskCache.mock.calls).toHaveLength(1);
});
