import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import { createComment, createPost } from '@test/app/feedActions';
import { setOnline, startSignedInApp } from '@test/app/phone';
import { openSettingsScreen } from '@test/app/profileActions';
import {
  createInstitution,
  createMember,
  findStoredIds,
  writeStoredFields,
  type TestMember,
} from '@test/http/httpClient';

let member: TestMember;
let other: TestMember;

beforeEach(async () => {
  const institution = await createInstitution();
  [member, other] = await Promise.all([createMember(institution), createMember(institution, 'Elif Yılmaz')]);
  await createPost(other, { title: 'Post by Elif' });
});

const storeBlock = () =>
  writeStoredFields(`blocks/${member.id}_${other.id}`, { userId: member.id, blockedId: other.id });

async function openOtherProfile() {
  await startSignedInApp(member);
  await pressControl(/Elif Yılmaz/, 'link');
  await screen.findByRole('heading', { name: 'Elif Yılmaz' });
}

async function confirmBlock() {
  await pressControl('Block');
  await screen.findByText('Block Elif Yılmaz?');
  await pressControl('Block');
}

describe('profile', () => {
  it('shows the institution and only the posts of that member', async () => {
    await createPost(member, { title: 'Post by Lena' });
    await openOtherProfile();
    expect(await screen.findByText('Post by Elif')).toBeOnTheScreen();
    expect(screen.getByText(other.institution.name)).toBeOnTheScreen();
    expect(screen.queryByText('Post by Lena')).toBeNull();
  });

  it.each([
    ['Listings', 'No listings yet'],
    ['Projects', 'No projects yet'],
  ])('loads the %s tab when it is selected', async (tabName, expectedTitle) => {
    await openOtherProfile();
    await pressControl(tabName, 'tab');
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows an edited name on the profile and on the loaded posts', async () => {
    await createPost(member, { title: 'Post by Lena' });
    await startSignedInApp(member);
    await pressControl('Your profile');
    await pressControl('Edit profile');
    await fillField('Display name', 'Lena Berg');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Lena Berg' })).toBeOnTheScreen();
    expect(await screen.findByRole('link', { name: /Lena Berg/ })).toBeOnTheScreen();
  });

  it('asks before it discards an edit', async () => {
    await startSignedInApp(member);
    await pressControl('Your profile');
    await pressControl('Edit profile');
    await fillField('Display name', 'Lena Berg');
    await pressControl('Close');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  it('hides the posts of a member who is blocked from their profile', async () => {
    await openOtherProfile();
    await confirmBlock();
    await screen.findByText('You blocked Elif');
    await pressControl('Back');
    expect(await screen.findByText(/No posts yet/)).toBeOnTheScreen();
  });

  it('is refused offline', async () => {
    await openOtherProfile();
    await setOnline(false);
    await confirmBlock();
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  it('hides the earlier notifications from a blocked member', async () => {
    await createComment(other, await createPost(member, {}), 'An answer');
    await startSignedInApp(member);
    await pressControl('Notifications, 1 unread');
    await screen.findByText(/commented on your post/);
    await storeBlock();
    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  it('is lifted from the list in Settings', async () => {
    await storeBlock();
    await startSignedInApp(member);
    await openSettingsScreen();
    await pressControl(/Blocked members/);
    await screen.findByText('Elif Yılmaz');
    await pressControl('Unblock');
    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    await waitFor(async () => expect(await findStoredIds('blocks', 'userId', member.id)).toEqual([]));
  });
});
