import { act, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { signInWithCustomToken } from 'firebase/auth';
import type { PushData } from '@lichthof/domain/notifications/push';
import { createFakePushGateway, type FakePushGateway } from '@lichthof/dev/fakePushGateway';
import { fillField, pressControl } from '@test/app/actions';
import { createComment, createPost } from '@test/app/feedActions';
import {
  restartApp,
  setAppState,
  signInAs,
  startApp,
  startSignedInApp,
  stopApp,
  waitUntilStored,
} from '@test/app/phone';
import { openSettingsScreen, signOut } from '@test/app/profileActions';
import { createMemberPair, findStoredIds, writeStoredFields, type TestMember } from '@test/http/httpClient';

const COMMENT_INPUT = 'Write feedback …';
let author: TestMember;
let reader: TestMember;
let postId: string;
let postPush: PushData;

beforeEach(async () => {
  [author, reader] = await createMemberPair();
  postId = await createPost(author, { title: 'My question' });
  postPush = { userId: author.id, targetType: 'post', targetId: postId };
});

const withGateway = (pushGateway: FakePushGateway) => ({ overrideServices: () => ({ pushGateway }) });

async function startWithGateway(member: TestMember, options?: Parameters<typeof createFakePushGateway>[0]) {
  const gateway = createFakePushGateway(options);
  await startSignedInApp(member, withGateway(gateway));
  return gateway;
}

async function waitForTokenCount(member: TestMember, count: number) {
  await waitFor(async () => expect(await findStoredIds('pushTokens', 'userId', member.id)).toHaveLength(count));
}

async function writeComment() {
  await pressControl(/My question/);
  await fillField(COMMENT_INPUT, 'Check the sample time.');
  await pressControl('Send');
  await waitFor(() => expect(screen.getByLabelText(COMMENT_INPUT)).toHaveDisplayValue(''));
}

describe('inbox', () => {
  describe('a new entry', () => {
    beforeEach(async () => {
      await startSignedInApp(author);
      await createComment(reader, postId, 'An answer');
      await pressControl('Notifications, 1 unread');
      await pressControl(/^Unread · Elif Yılmaz commented on your post “My question”/);
    });

    it('opens its post', async () => {
      expect(await screen.findByText('An answer')).toBeOnTheScreen();
    });

    it('is read once it was opened', async () => {
      await screen.findByLabelText(COMMENT_INPUT);
      await pressControl('Back');
      expect(await screen.findByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
    });
  });

  it('marks every entry as read', async () => {
    await Promise.all([createComment(reader, postId, 'First'), createComment(reader, postId, 'Second')]);
    await startSignedInApp(author);
    await pressControl('Notifications, 2 unread');
    await pressControl('Mark as read');
    await pressControl('Back');
    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });

  it('leaves out an entry of a type that a later server release added', async () => {
    await Promise.all([createComment(reader, postId, 'First'), createComment(reader, postId, 'Second')]);
    await waitFor(async () => expect(await findStoredIds('notifications', 'userId', author.id)).toHaveLength(2));
    const [entryId] = await findStoredIds('notifications', 'userId', author.id);
    await writeStoredFields(`notifications/${entryId}`, { type: 'laterType' });
    await startSignedInApp(author);
    await pressControl('Notifications, 1 unread');
    expect(await screen.findAllByRole('button', { name: /^Unread · / })).toHaveLength(1);
  });

  it('says that the target of an entry is gone', async () => {
    await createComment(reader, postId, 'An answer');
    await author.call('deleteContent', { targetType: 'post', targetId: postId });
    await startSignedInApp(author);
    await pressControl(/^Notifications/);
    await pressControl(/commented on your post \(deleted\)/);
    expect(await screen.findByText('This content is no longer available.')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is requested at the first comment, not at launch', async () => {
    const gateway = await startWithGateway(reader);
    await screen.findByText('My question');
    expect(gateway.getDialogCount()).toBe(0);
    await writeComment();
    await waitForTokenCount(reader, 1);
  });

  it('leaves the app working after a denial', async () => {
    const gateway = await startWithGateway(reader, { dialogAnswer: 'denied' });
    await writeComment();
    expect(await screen.findByText('Check the sample time.')).toBeOnTheScreen();
    expect(await gateway.getPermission()).toBe('denied');
  });

  it('can be granted later in the system settings', async () => {
    const gateway = await startWithGateway(author, { initialPermission: 'denied' });
    await openSettingsScreen();
    await pressControl('Open system settings');
    expect(openSettings).toHaveBeenCalled();
    setAppState('background');
    gateway.setPermission('granted');
    setAppState('active');
    await waitForTokenCount(author, 1);
  });
});

describe('push', () => {
  it('is sent in the language of the app', async () => {
    await startWithGateway(author, { initialPermission: 'granted' });
    await waitForTokenCount(author, 1);
    await waitUntilStored('savedLocale\\":\\"en');
    await createComment(reader, postId, 'An answer');
    await waitFor(async () => expect(await findStoredIds('recordedPushes', 'data.targetId', postId)).toHaveLength(1));
    expect(await findStoredIds('recordedPushes', 'body', 'commented on your post “My question”.')).not.toEqual([]);
  });

  it('opens its target from a cold start', async () => {
    const gateway = await startWithGateway(author);
    await stopApp();
    gateway.tapPush(postPush);
    await startApp(withGateway(gateway));
    expect(await screen.findByLabelText(COMMENT_INPUT)).toBeOnTheScreen();
  });

  it('opens its target in front of an open dialog', async () => {
    const gateway = await startWithGateway(author);
    await openSettingsScreen();
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    act(() => gateway.tapPush(postPush));
    expect(await screen.findByLabelText(COMMENT_INPUT)).toBeOnTheScreen();
  });

  it('opens its target after the sign-in that it had to wait for', async () => {
    const gateway = createFakePushGateway();
    gateway.tapPush(postPush);
    const { backend } = await startApp(withGateway(gateway));
    await signInWithCustomToken(backend.auth, author.customToken);
    expect(await screen.findByLabelText(COMMENT_INPUT)).toBeOnTheScreen();
  });

  it('shows no banner while its target is on screen', async () => {
    const gateway = await startWithGateway(author);
    const otherPush = { ...postPush, targetId: 'other-post' };
    await pressControl(/My question/);
    await screen.findByLabelText(COMMENT_INPUT);
    gateway.receivePush(postPush);
    gateway.receivePush(otherPush);
    expect(gateway.shownPushes).toEqual([otherPush]);
  });

  it('is ignored if it was sent to another account', async () => {
    const gateway = await startWithGateway(reader);
    act(() => gateway.tapPush(postPush));
    expect(screen.getByRole('tab', { name: /Feed/ })).toBeOnTheScreen();
  });

  it('no longer reaches a phone on which another member has signed in', async () => {
    const gateway = await startWithGateway(author, { initialPermission: 'granted' });
    await waitForTokenCount(author, 1);
    gateway.receivePush(postPush);
    await signOut();
    await waitForTokenCount(author, 0);
    await signInAs(reader);
    await waitForTokenCount(reader, 1);
    expect(gateway.shownPushes).toEqual([]);
  });

  it('keeps a category off after a restart', async () => {
    await startSignedInApp(author);
    await openSettingsScreen();
    await pressControl('Comments', 'switch');
    await screen.findByRole('switch', { name: 'Comments', checked: false });
    await waitUntilStored('comments');
    await restartApp();
    await openSettingsScreen();
    expect(await screen.findByRole('switch', { name: 'Comments', checked: false })).toBeOnTheScreen();
  });
});
