import { screen, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { pressControl } from '@test/app/actions';
import { openChatRoom, sendMessage, storeBlock } from '@test/app/chatActions';
import { createComment, createPost } from '@test/app/feedActions';
import { setOnline, startSignedInApp } from '@test/app/phone';
import { openSettingsScreen } from '@test/app/profileActions';
import { createMemberPair, findStoredIds, type TestMember } from '@test/http/httpClient';

let member: TestMember;
let other: TestMember;

beforeEach(async () => {
  [member, other] = await createMemberPair();
});

async function openOtherProfile() {
  await createPost(other, { title: 'Post by Elif' });
  await startSignedInApp(member);
  await pressControl(/Elif Yılmaz/, 'link');
  await screen.findByRole('heading', { name: 'Elif Yılmaz' });
}

async function confirmBlock() {
  await pressControl('Block');
  await screen.findByText('Block Elif Yılmaz?');
  await pressControl('Block');
}

it('hides the posts of a member who is blocked from their profile', async () => {
  await openOtherProfile();
  await confirmBlock();
  await screen.findByText('You blocked Elif');
  await pressControl('Back');
  expect(await screen.findByText(/No posts yet/)).toBeOnTheScreen();
});

it('refuses to block offline', async () => {
  await openOtherProfile();
  await setOnline(false);
  await confirmBlock();
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

it('loads the next page if the first one holds only posts of a blocked member', async () => {
  await createPost(member, { title: 'Post on the second page' });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createPost(other, {})));
  await storeBlock(member, other);
  await startSignedInApp(member);
  expect(await screen.findByText('Post on the second page')).toBeOnTheScreen();
});

it('hides the earlier notifications from a blocked member', async () => {
  await createComment(other, await createPost(member, {}), 'An answer');
  await startSignedInApp(member);
  await pressControl('Notifications, 1 unread');
  await screen.findByText(/commented on your post/);
  await storeBlock(member, other);
  expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
});

it('unblocks from the chat in which the member was blocked', async () => {
  const { conversationId } = await other.call('openDirectConversation', { userId: member.id });
  await sendMessage(other, conversationId, 'Hello Lena');
  await startSignedInApp(member);
  await openChatRoom('Elif Yılmaz');
  await pressControl('Options');
  await confirmBlock();
  await screen.findByText('You blocked this member');
  await pressControl('Unblock');
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

it('unblocks from the list in Settings', async () => {
  await storeBlock(member, other);
  await startSignedInApp(member);
  await openSettingsScreen();
  await pressControl(/Blocked members/);
  await screen.findByText('Elif Yılmaz');
  await pressControl('Unblock');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  await waitFor(async () => expect(await findStoredIds('blocks', 'userId', member.id)).toEqual([]));
});
