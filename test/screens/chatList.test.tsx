import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@test/app/actions';
import {
  createDirectChat,
  createGroup,
  openChatList,
  openChatRoom,
  sendMessage,
  storeBlock,
  type DirectChat,
} from '@test/app/chatActions';
import { setOnline, startSignedInApp } from '@test/app/phone';
import { findStoredIds } from '@test/http/httpClient';

let chat: DirectChat;

beforeEach(async () => {
  chat = await createDirectChat();
});

const waitForTabText = (text: string) =>
  waitFor(() => expect(screen.getByRole('tab', { name: /Chats/ })).toHaveTextContent(text));

describe('unread messages', () => {
  it('counts only the messages of others, in the row and on the tab', async () => {
    await sendMessage(chat.lena, chat.conversationId, 'Hello Tarek');
    await startSignedInApp(chat.lena);
    await openChatList();
    expect(await screen.findByRole('button', { name: /You: Hello Tarek.*1 unread message$/ })).toBeOnTheScreen();
    await waitForTabText('1Chats');
  });

  it('are cleared by opening the room', async () => {
    await startSignedInApp(chat.lena);
    await waitForTabText('1Chats');
    await openChatRoom('Tarek Haddad');
    await pressControl('Back');
    await waitForTabText('Chats');
    await waitFor(async () => expect(await findStoredIds('readPositions', 'userId', chat.lena.id)).toHaveLength(1));
  });

  it('of a muted chat stay off the tab', async () => {
    await startSignedInApp(chat.lena);
    await openChatRoom('Tarek Haddad');
    await pressControl('Options');
    await pressControl('Mute');
    await pressControl('Back');
    await sendMessage(chat.tarek, chat.conversationId, 'Psst');
    await screen.findByRole('button', { name: /1 unread message · Muted$/ });
    await waitForTabText('Chats');
  });
});

it('refuses to mute a chat offline, where a restart would undo it', async () => {
  await startSignedInApp(chat.lena);
  await openChatRoom('Tarek Haddad');
  await setOnline(false);
  await pressControl('Options');
  await pressControl('Mute');
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('lists only groups under Groups', async () => {
  await createGroup(chat.tarek, 'Thermo', [chat.lena]);
  await startSignedInApp(chat.lena);
  await openChatList();
  await pressControl('Groups', 'tab');
  expect(await screen.findByText('Thermo')).toBeOnTheScreen();
  expect(screen.queryByText('Tarek Haddad')).not.toBeOnTheScreen();
});

describe('a blocked member', () => {
  beforeEach(async () => {
    const { lena, tarek } = chat;
    await sendMessage(tarek, await createGroup(lena, 'Thermo', [tarek]), 'Rude remark');
    await storeBlock(lena, tarek);
    await startSignedInApp(lena);
    await openChatList();
  });

  it('leaves no direct chat, preview or unread count in the list', async () => {
    await screen.findByText('Message hidden');
    expect(screen.queryByText('Tarek Haddad')).not.toBeOnTheScreen();
    await waitForTabText('Chats');
  });

  it('leaves no message in a shared group', async () => {
    await openChatRoom('Thermo');
    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  });
});
