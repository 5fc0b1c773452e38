import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import type { Message } from '@lichthof/domain/chat/messages';
import { getVisibleMessagesQuery } from '@lichthof/domain/chat/queries';
import { fetchItems } from '@/api/firestore';
import { useOutboxStore } from '@/stores/outbox';
import { createFakeMediaStore, type FakeMediaStore, type FakeMediaStoreMode } from '@lichthof/dev/fakeMediaStore';
import { createFakePushGateway } from '@lichthof/dev/fakePushGateway';
import { fillField, PHOTO_BYTES, pressControl, setPickedFiles } from '@test/app/actions';
import { createDirectChat, openChatRoom, sendMessage, writeMessage, type DirectChat } from '@test/app/chatActions';
import {
  loseNextResponse,
  readPhoneStorage,
  restartApp,
  setAppState,
  setOnline,
  startApp,
  startSignedInApp,
  stopApp,
  waitUntilStored,
} from '@test/app/phone';
import { findStoredIds, writeStoredFields } from '@test/http/httpClient';

let chat: DirectChat;

beforeEach(async () => {
  chat = await createDirectChat();
});

async function startInRoom(mode: FakeMediaStoreMode = 'working') {
  const { mediaStore } = await startSignedInApp(chat.lena, {
    overrideServices: (services) => ({ mediaStore: createFakeMediaStore(services.mediaStore, mode) }),
  });
  await openChatRoom('Tarek Haddad');
  await screen.findByText('Hello Lena');
  return mediaStore as FakeMediaStore;
}

async function sendPhoto(caption: string) {
  setPickedFiles({ 'bicycle.png': PHOTO_BYTES });
  await pressControl('Send a photo');
  await pressControl('Choose a photo');
  await fillField('Caption', caption);
  await pressControl('Send');
}

const findSentIds = () => findStoredIds('messages', 'senderId', chat.lena.id);
const waitForEmptyOutbox = () => waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));

it('sends queued texts and photos in order after a restart, without a tap', async () => {
  await startInRoom();
  await setOnline(false);
  await writeMessage('Number 1');
  await sendPhoto('Number 2');
  await writeMessage('Number 3');
  await stopApp();
  await setOnline(true);

  const { backend } = await startApp();
  await waitFor(async () => expect(await findSentIds()).toHaveLength(3));

  // The list recycles its rows, so the order of the rendered tree is not the order on screen.
  const newestFirst = await fetchItems<Message>(backend, getVisibleMessagesQuery(chat.conversationId), { maxCount: 3 });
  expect(newestFirst).toMatchObject([
    { text: 'Number 3' },
    { text: 'Number 2', imageKey: expect.any(String) },
    { text: 'Number 1' },
  ]);
});

it('stores and shows a message once if the response is lost', async () => {
  await startInRoom();
  loseNextResponse('sendMessage');
  await writeMessage('Only once');
  await waitForEmptyOutbox();
  expect(await findSentIds()).toHaveLength(1);
  expect(await screen.findAllByText('Only once')).toHaveLength(1);
});

it('keeps a rate-limited message queued', async () => {
  await startInRoom();
  const windowEndMs = (Math.floor(Date.now() / 60_000) + 1) * 60_000;
  await Promise.all(
    [windowEndMs, windowEndMs + 60_000].map((endMs) =>
      writeStoredFields(`rateCounters/${chat.lena.id}_messages_${endMs}`, { count: 120 }),
    ),
  );
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await writeMessage('One too many');
  await waitFor(() => expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('sendMessage'), expect.anything()));
  await Promise.all(fetchSpy.mock.results.map(({ value }) => value));
  fetchSpy.mockRestore();

  expect(await findSentIds()).toEqual([]);
  expect(screen.getByText('Sending …')).toBeOnTheScreen();
});

it('sends later messages past a failed photo, and the photo on retry', async () => {
  const mediaStore = await startInRoom('refusing');
  await sendPhoto('My bicycle');
  await writeMessage('Still there?');
  await screen.findByText(/^Not sent/);
  await screen.findByLabelText('Sent');

  mediaStore.setMode('working');
  await pressControl('Retry');

  await waitFor(async () => expect(await findSentIds()).toHaveLength(2));
});

it('discards a failed message', async () => {
  await startInRoom('refusing');
  await sendPhoto('My bicycle');
  await pressControl('Discard');
  await waitFor(() => expect(screen.queryByText('My bicycle')).not.toBeOnTheScreen());
});

it('restores the draft and the messages after an offline restart', async () => {
  await startInRoom();
  await fillField('Message', 'Half a thought');
  // Only a cached message has this field.
  await waitUntilStored('sentAtMs');
  await setOnline(false);
  await restartApp();
  await openChatRoom('Tarek Haddad');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  expect(await screen.findByText('Hello Lena')).toBeOnTheScreen();
});

it('shows a message that arrived in the background', async () => {
  await startInRoom();
  setAppState('background');
  await sendMessage(chat.tarek, chat.conversationId, 'While you were away');
  setAppState('active');
  expect(await screen.findByText('While you were away')).toBeOnTheScreen();
});

it('keeps the composer inside the keyboard-avoiding view when a push opens the room on a cold start', async () => {
  await startSignedInApp(chat.lena);
  await stopApp();
  const pushGateway = createFakePushGateway();
  pushGateway.tapPush({ userId: chat.lena.id, targetType: 'conversation', targetId: chat.conversationId });

  await startApp({ overrideServices: () => ({ pushGateway }) });
  await screen.findByLabelText('Message');

  const avoidingView = within(screen.UNSAFE_getByProps({ behavior: 'padding' }));
  expect(avoidingView.getByLabelText('Message')).toBeOnTheScreen();
  expect(avoidingView.getByRole('button', { name: 'Send' })).toBeOnTheScreen();
});

it('copies the text of a message', async () => {
  await startInRoom();
  fireEvent(screen.getByText('Hello Lena'), 'longPress');
  await pressControl('Copy text');
  await screen.findByText('Text copied');
  expect(setStringAsync).toHaveBeenCalledWith('Hello Lena');
});

it('replaces a deleted own message with a placeholder', async () => {
  await sendMessage(chat.lena, chat.conversationId, 'Wrong chat');
  await startInRoom();
  fireEvent(screen.getByText('Wrong chat'), 'longPress');
  await pressControl('Delete');
  await screen.findByText('Delete message?');
  await pressControl('Delete');
  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Wrong chat')).not.toBeOnTheScreen();
});

it('erases the cached text of a message that is deleted after the room was closed', async () => {
  await startInRoom();
  await waitUntilStored('sentAtMs');
  await pressControl('Back');
  await chat.tarek.call('deleteContent', { targetType: 'message', targetId: chat.messageId });
  await screen.findByText('Message deleted');
  await waitFor(async () => expect(await readPhoneStorage()).not.toContain('Hello Lena'));
});

it('loads older messages at the start of the list', async () => {
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => {
      const message = {
        conversationId: chat.conversationId,
        senderId: chat.lena.id,
        text: `Earlier ${index}`,
        hidden: false,
        isDeleted: true,
      };
      return writeStoredFields(`messages/${chat.messageId}-${index}`, {
        ...message,
        sentAt: new Date(Date.now() + 1000 * index),
      });
    }),
  );
  await startSignedInApp(chat.lena);
  await openChatRoom('Tarek Haddad');
  await screen.findAllByText('Message deleted');

  await waitFor(() => {
    const layout = {
      contentOffset: { x: 0, y: 0 },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 844 },
    };
    fireEvent.scroll(screen.getByTestId('message-list'), { nativeEvent: layout });
    expect(screen.getByText('Hello Lena')).toBeOnTheScreen();
  });
});
