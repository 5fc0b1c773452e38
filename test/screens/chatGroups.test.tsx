import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import {
  createDirectChat,
  createGroup,
  openChatList,
  openChatRoom,
  sendMessage,
  type DirectChat,
} from '@test/app/chatActions';
import { loseNextResponse, startSignedInApp } from '@test/app/phone';
import { createMember } from '@test/http/httpClient';

let chat: DirectChat;

beforeEach(async () => {
  chat = await createDirectChat();
});

describe('a new group', () => {
  beforeEach(async () => {
    await startSignedInApp(chat.lena);
    await openChatList();
    await pressControl('New group');
    await fillField('Group name', 'Thermo');
  });

  it('is created from the partners of existing chats', async () => {
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Create group');
    expect(await screen.findByRole('button', { name: 'Thermo · 2 members' })).toBeOnTheScreen();
  });

  it('takes the changes that were made after the first response was lost', async () => {
    const elif = await createMember(chat.lena.institution, 'Elif Yılmaz');
    const { conversationId } = await elif.call('openDirectConversation', { userId: chat.lena.id });
    await sendMessage(elif, conversationId, 'Hi');
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Elif Yılmaz', 'checkbox');
    loseNextResponse('createGroup');
    await pressControl('Create group');
    await screen.findByRole('alert');

    await fillField('Group name', 'Thermo II');
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Create group');

    expect(await screen.findByRole('button', { name: 'Thermo II · 2 members' })).toBeOnTheScreen();
  });

  it('needs another member', async () => {
    await pressControl('Create group');
    expect(await screen.findByText('Choose at least one person.')).toBeOnTheScreen();
  });
});

describe('the admin', () => {
  beforeEach(async () => {
    await createGroup(chat.lena, 'Thermo', [await createMember(chat.lena.institution, 'Elif Yılmaz')]);
    await startSignedInApp(chat.lena);
    await openChatRoom('Thermo');
    await pressControl(/2 members/);
  });

  it('renames the group', async () => {
    await pressControl('Rename group');
    await fillField('Group name', 'Thermo II');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Thermo II' })).toBeOnTheScreen();
  });

  it('adds a member', async () => {
    await pressControl('Add members');
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Add');
    expect(await screen.findByRole('heading', { name: '3 members' })).toBeOnTheScreen();
  });

  it('is asked before a selection of members is discarded', async () => {
    await pressControl('Add members');
    await pressControl('Tarek Haddad', 'checkbox');
    await pressControl('Close');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    await pressControl('Remove Elif Yılmaz');
    await pressControl('Remove');
    expect(await screen.findByRole('heading', { name: '1 member' })).toBeOnTheScreen();
  });
});

describe('a member', () => {
  let conversationId: string;

  beforeEach(async () => {
    conversationId = await createGroup(chat.tarek, 'Thermo', [chat.lena]);
    await startSignedInApp(chat.lena);
    await openChatRoom('Thermo');
  });

  it('returns to the list after leaving', async () => {
    await pressControl('Options');
    await pressControl('Leave group');
    await screen.findByText('Leave this group?');
    await pressControl('Leave group');
    await screen.findByText('Hello Lena');
    await waitFor(() => expect(screen.queryByText('Thermo')).not.toBeOnTheScreen());
  });

  it('loses the open room when removed', async () => {
    await chat.tarek.call('updateGroup', { conversationId, removedMemberId: chat.lena.id });
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
