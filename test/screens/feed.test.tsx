import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PHOTO_BYTES, pressControl } from '@test/app/actions';
import { createPost, startPost } from '@test/app/feedActions';
import { nativeState } from '@test/app/nativeState';
import { readPhoneStorage, restartApp, setOnline, startSignedInApp, waitUntilStored } from '@test/app/phone';
import { openSettingsScreen } from '@test/app/profileActions';
import { createInstitution, createMember, type TestMember } from '@test/http/httpClient';

let member: TestMember;

beforeEach(async () => {
  member = await createMember(await createInstitution());
});

it('shows a title with markup and placeholders literally', async () => {
  const title = '<b>x</b> {{count}} $t(a)';
  await createPost(member, { title });
  await startSignedInApp(member);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('shows the posts of other institutions in the scope "All institutions"', async () => {
  const stranger = await createMember(await createInstitution());
  await startSignedInApp(member);
  await createPost(stranger, { title: `Post of ${stranger.id}` });
  await screen.findByText('No posts yet — share something first.');
  await pressControl('All institutions', 'tab');
  expect(await screen.findByText(`Post of ${stranger.id}`)).toBeOnTheScreen();
});

it.each(['Ideas', '#labor'])('filters by %s', async (filterLabel) => {
  await createPost(member, { title: 'Matching', type: 'idea', tags: ['labor'] });
  await createPost(member, { title: 'Other' });
  await startSignedInApp(member);
  await screen.findByText('Other');
  await pressControl(filterLabel);
  await waitFor(() => expect(screen.queryByText('Other')).not.toBeOnTheScreen());
  expect(await screen.findByText('Matching')).toBeOnTheScreen();
});

it('announces a new post and inserts it only on request', async () => {
  await createPost(member, { title: 'Earlier' });
  await startSignedInApp(member);
  await screen.findByText('Earlier');

  await createPost(member, { title: 'Later' });
  await screen.findByRole('button', { name: 'New posts' });
  expect(screen.queryByText('Later')).not.toBeOnTheScreen();
  await pressControl('New posts');

  expect(await screen.findByText('Later')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  for (let index = 0; index < 21; index += 1) await createPost(member, { title: `Post ${index}` });
  await startSignedInApp(member);
  await screen.findByText('Post 20');
  await waitFor(() => {
    fireEvent.scroll(screen.getAllByText(/^Post \d+$/)[0]!, { nativeEvent: { contentOffset: { x: 0, y: 1400 } } });
    expect(screen.getByText('Post 0')).toBeOnTheScreen();
  });
});

it('deletes an own post from its card', async () => {
  await createPost(member, { title: 'Own post' });
  await startSignedInApp(member);
  await pressControl('Post options');
  await pressControl('Delete');
  await screen.findByText('Delete this post?');
  await pressControl('Delete');
  expect(await screen.findByText('No posts yet — share something first.')).toBeOnTheScreen();
});

it('loads an image again that failed offline', async () => {
  const { key } = await (await member.upload('post', PHOTO_BYTES)).json();
  await createPost(member, { title: 'With photo', attachmentKeys: [key] });
  await startSignedInApp(member);
  await screen.findByText('With photo');
  await setOnline(false);
  const queryImage = () => screen.UNSAFE_queryByType(Image);
  fireEvent(queryImage()!, 'error');
  await waitFor(() => expect(queryImage()).toBeNull());

  await setOnline(true);

  await waitFor(() => expect(queryImage()).not.toBeNull());
});

it('starts offline with the cached feed and the banner', async () => {
  await createPost(member, { title: 'Cached post' });
  await startSignedInApp(member);
  await waitUntilStored('Cached post');
  await setOnline(false);

  await restartApp();

  expect(await screen.findByText('Cached post')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

describe('signing out', () => {
  async function requestSignOutWithDraft() {
    await createPost(member, { title: 'Cached post' });
    await startSignedInApp(member);
    await waitUntilStored('Cached post');
    await startPost('Unsent draft');
    await pressControl('Close');
    await openSettingsScreen();
    await pressControl('Sign out');
  }

  it('warns of an unsent draft', async () => {
    await requestSignOutWithDraft();
    expect(await screen.findByText(/You have unsent content/)).toBeOnTheScreen();
  });

  it('erases session, cache, drafts and images', async () => {
    await requestSignOutWithDraft();
    await screen.findByText(/You have unsent content/);
    jest.mocked(Image).clearDiskCache.mockClear();

    await pressControl('Sign out');

    await screen.findByLabelText('University e-mail');
    await waitFor(async () =>
      expect(await readPhoneStorage()).not.toMatch(new RegExp(`Cached post|Unsent draft|${member.id}`)),
    );
    expect(nativeState.secureStore.size).toBe(0);
    expect(jest.mocked(Image).clearDiskCache.mock.calls).toHaveLength(1);
  });
});
