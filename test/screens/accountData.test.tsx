import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@test/app/actions';
import { createDirectChat, openChatList } from '@test/app/chatActions';
import { createPost } from '@test/app/feedActions';
import { nativeState } from '@test/app/nativeState';
import { readPhoneStorage, setOnline, startSignedInApp, waitUntilStored } from '@test/app/phone';
import { openSettingsScreen } from '@test/app/profileActions';
import { createInstitution, createMember, findStoredIds } from '@test/http/httpClient';

async function startWithPost() {
  const member = await createMember(await createInstitution());
  await createPost(member, { title: 'Post before deletion' });
  await startSignedInApp(member);
  return member;
}

async function openDeletionScreen() {
  await openSettingsScreen();
  await pressControl('Delete account');
  await screen.findByText('What is deleted');
}

it('shares the export as one JSON file', async () => {
  await startWithPost();
  await openSettingsScreen();

  await pressControl('Export my data');

  await waitFor(() => expect(nativeState.sharedFileNames).toEqual(['lichthof-export.json']));
});

it('deletes the account after a confirmation, on the phone and on the server', async () => {
  const member = await startWithPost();
  await waitUntilStored('Post before deletion');
  await openDeletionScreen();

  await pressControl('Delete account');
  await pressControl('Delete for good');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(screen.getByLabelText('University e-mail')).toBeOnTheScreen();
  await waitFor(async () => expect(await readPhoneStorage()).not.toMatch(/Post before deletion|Lena/));
  await waitFor(async () => expect(await findStoredIds('posts', 'authorId', member.id)).toEqual([]));
});

it('disables deletion while offline', async () => {
  await startWithPost();
  await openDeletionScreen();

  await setOnline(false);

  expect(await screen.findByRole('button', { name: 'Delete account', disabled: true })).toBeOnTheScreen();
});

it('signs out and erases a phone when the account is deleted on another one', async () => {
  const member = await startWithPost();
  await waitUntilStored('Post before deletion');

  await member.call('deleteAccount', {});

  expect(await screen.findByLabelText('University e-mail')).toBeOnTheScreen();
  await waitFor(async () => expect(await readPhoneStorage()).not.toContain('Post before deletion'));
});

describe('the chat with a deleted account', () => {
  beforeEach(async () => {
    const { lena, tarek } = await createDirectChat();
    await tarek.call('deleteAccount', {});
    await startSignedInApp(lena);
    await openChatList();
    await pressControl(/^Former member · Hello Lena/);
    await screen.findByText('This account has been deleted. You can no longer reply here.');
  });

  it('has no composer', () => {
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('still offers to report a message', async () => {
    fireEvent(await screen.findByText('Hello Lena'), 'longPress');
    expect(await screen.findByRole('button', { name: 'Report message' })).toBeOnTheScreen();
  });
});
