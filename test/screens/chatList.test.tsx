import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import {
  createDirectChat,
  createGroup,
  openChatList,
  openChatRoom,
  sendMessage,
  storeBlock,
  type DirectChat,
} from '@test/app/chatActions';
import { startSignedInApp } from '@test/app/phone';
import { createMember, findStoredIds } from '@test/http/httpClient';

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

it('hides the direct chat, messages, preview and unread count of a blocked member', async () => {
  const { lena, tarek } = chat;
  await sendMessage(tarek, await createGroup(lena, 'Thermo', [tarek]), 'Rude remark');
  await storeBlock(lena, tarek);
  await startSignedInApp(lena);
  await openChatList();
  await screen.findByText('Message hidden');
  expect(screen.queryByText('Tarek Haddad')).not.toBeOnTheScreen();
  await waitForTabText('Chats');

  await openChatRoom('Thermo');
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

describe('groups', () => {
  it('creates a group from existing chats and lists it under Groups', async () => {
    await startSignedInApp(chat.lena);
    await openChatList();
    await pressControl('New group');
    await fillField('Group name', 'Thermo');
    await pressControl('Create group');
    await screen.findByText('Choose at least one person.');
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Create group');
    await screen.findByText('2 members');

    await pressControl('Back');
    await pressControl('Groups', 'tab');
    expect(await screen.findByText('Thermo')).toBeOnTheScreen();
    expect(screen.queryByText('Tarek Haddad')).not.toBeOnTheScreen();
  });

  it('lets the admin rename, add and remove', async () => {
    await createGroup(chat.lena, 'Thermo', [await createMember(chat.lena.institution, 'Elif Yılmaz')]);
    await startSignedInApp(chat.lena);
    await openChatRoom('Thermo');
    await pressControl(/2 members/);

    await pressControl('Rename group');
    await fillField('Group name', 'Thermo II');
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'Thermo II' });
    await pressControl('Add members');
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Add');
    await screen.findByText('3 members');
    await pressControl('Remove Elif Yılmaz');
    await pressControl('Remove');

    await waitFor(() => expect(screen.queryByText('Elif Yılmaz')).not.toBeOnTheScreen());
    expect(screen.getByText('2 members')).toBeOnTheScreen();
  });

  it('returns to the list after leaving', async () => {
    await createGroup(chat.tarek, 'Thermo', [chat.lena]);
    await startSignedInApp(chat.lena);
    await openChatRoom('Thermo');
    await pressControl('Options');
    await pressControl('Leave group');
    await screen.findByText('Leave this group?');
    await pressControl('Leave group');
    await screen.findByText('Hello Lena');
    await waitFor(() => expect(screen.queryByText('Thermo')).not.toBeOnTheScreen());
  });

  it('closes the room of a member who is removed', async () => {
    const conversationId = await createGroup(chat.tarek, 'Thermo', [chat.lena]);
    await startSignedInApp(chat.lena);
    await openChatRoom('Thermo');
    await chat.tarek.call('updateGroup', { conversationId, removedMemberId: chat.lena.id });
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
