import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { MESSAGE_MAX_LENGTH, type Message } from '@lichthof/domain/chat/messages';
import { getVisibleMessagesQuery } from '@lichthof/domain/chat/queries';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { fetchItems } from '@/api/firestore';
import { chatKeys } from '@/queries/chat/keys';
import { QueryProvider } from '@/queries/core/QueryProvider';
import { useOutboxStore } from '@/stores/outbox';
import { pressControl } from '@test/app/actions';
import {
  createDirectChat,
  createGroup,
  openChatRoom,
  sendPhoto,
  startInRoom,
  storeBlock,
  writeMessage,
  type DirectChat,
} from '@test/app/chatActions';
import {
  loseNextResponse,
  readPhoneStorage,
  setOnline,
  startApp,
  startSignedInApp,
  stopApp,
  waitUntilStored,
} from '@test/app/phone';
import { openSettingsScreen } from '@test/app/profileActions';
import { findStoredIds, writeStoredFields } from '@test/http/httpClient';

const ANDROID_ROW_MAX_BYTES = 2_000_000;
let chat: DirectChat;

beforeEach(async () => {
  chat = await createDirectChat();
});

afterEach(() => jest.spyOn(globalThis, 'fetch').mockRestore());

const findSentIds = () => findStoredIds('messages', 'senderId', chat.lena.id);
const waitForEmptyOutbox = () => waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));

async function restartOnline() {
  await stopApp();
  await setOnline(true);
  return startApp();
}

/** Returns the offset of the list row around `text`. The list recycles its rows, so the order of the tree means nothing. */
function getRowOffset(text: string): number {
  for (let element = screen.getByText(text).parent; element; element = element.parent) {
    const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
    if (position === 'absolute' && typeof top === 'number') return top;
  }
  throw new Error(`"${text}" is not in a list row.`);
}

/** Caches what the listeners of many rooms would deliver. Stored on the server, each message would run the push trigger. */
function cacheLongMessages(messageCount: number) {
  const queryClient: QueryClient = screen.UNSAFE_getByType(QueryProvider).props.client;
  const text = '語'.repeat(MESSAGE_MAX_LENGTH);
  for (let roomIndex = 0; roomIndex < messageCount / PAGE_SIZE; roomIndex++) {
    const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({ id: `${roomIndex}-${index}`, text }));
    queryClient.setQueryData(chatKeys.getMessagesKey(`room-${roomIndex}`), { items });
  }
}

describe('a restart', () => {
  it('sends queued texts and photos in order, without a tap', async () => {
    await startInRoom(chat);
    await setOnline(false);
    await writeMessage('Number 1');
    await sendPhoto('Number 2');
    await writeMessage('Number 3');

    const { backend } = await restartOnline();
    await waitFor(async () => expect(await findSentIds()).toHaveLength(3));
    await waitForEmptyOutbox();
    await openChatRoom('Tarek Haddad');

    const newestFirst = await fetchItems<Message>(backend, getVisibleMessagesQuery(chat.conversationId), {
      maxCount: 3,
    });
    expect(newestFirst).toMatchObject([
      { text: 'Number 3' },
      { text: 'Number 2', imageKey: expect.any(String) },
      { text: 'Number 1' },
    ]);
    await waitFor(() => {
      expect(getRowOffset('Hello Lena')).toBeLessThan(getRowOffset('Number 1'));
      expect(getRowOffset('Number 1')).toBeLessThan(getRowOffset('Number 2'));
      expect(getRowOffset('Number 2')).toBeLessThan(getRowOffset('Number 3'));
    });
  });

  it('finds a bounded cache and an intact outbox after 5,000 long messages', async () => {
    await startInRoom(chat);
    await setOnline(false);
    await writeMessage('Still queued');
    cacheLongMessages(5000);
    await waitUntilStored('語');
    const storedCache = (await AsyncStorage.getItem('lichthof.queryCache')) ?? '';

    await restartOnline();

    expect(Buffer.byteLength(storedCache)).toBeLessThan(ANDROID_ROW_MAX_BYTES);
    await waitFor(async () => expect(await findSentIds()).toHaveLength(1));
  });
});

it('stores and shows a message once if the response is lost', async () => {
  await startInRoom(chat);
  loseNextResponse('sendMessage');
  await writeMessage('Only once');
  await waitForEmptyOutbox();
  expect(await findSentIds()).toHaveLength(1);
  expect(await screen.findAllByText('Only once')).toHaveLength(1);
});

describe('a rate limit', () => {
  it('keeps the message queued', async () => {
    await startInRoom(chat);
    const windowEndMs = (Math.floor(Date.now() / 60_000) + 1) * 60_000;
    await Promise.all(
      [windowEndMs, windowEndMs + 60_000].map((endMs) =>
        writeStoredFields(`rateCounters/${chat.lena.id}_messages_${endMs}`, { count: 120 }),
      ),
    );
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    await writeMessage('One too many');
    await waitFor(() =>
      expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('sendMessage'), expect.anything()),
    );
    await Promise.all(fetchSpy.mock.results.map(({ value }) => value));

    expect(await findSentIds()).toEqual([]);
    expect(screen.getByText('Sending …')).toBeOnTheScreen();
  });

  it('never fails the message, and sending continues when it ends', async () => {
    await startInRoom(chat);
    // The server's own refusal asks for a delay of up to a minute.
    const refusals = Array.from({ length: 6 }, () =>
      Response.json({ result: { status: 'rateLimited', retryAfterMs: 10 } }),
    );
    const sendRequest = globalThis.fetch;
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
      const isSendMessage = typeof input === 'string' && input.endsWith('/sendMessage');
      return (isSendMessage && refusals.pop()) || sendRequest(input, init);
    });

    await writeMessage('Delayed');
    await writeMessage('Behind it');

    await waitFor(async () => expect(await findSentIds()).toHaveLength(2));
    expect(refusals).toEqual([]);
  });
});

describe('a failed message', () => {
  it('lets later messages pass, and is sent on retry', async () => {
    const mediaStore = await startInRoom(chat, 'refusing');
    await sendPhoto('My bicycle');
    await writeMessage('Still there?');
    await screen.findByText(/^Not sent/);
    await screen.findByLabelText('Sent');

    mediaStore.setMode('working');
    await pressControl('Retry');

    await waitFor(async () => expect(await findSentIds()).toHaveLength(2));
  });

  it('can be discarded', async () => {
    await startInRoom(chat, 'refusing');
    await sendPhoto('My bicycle');
    await pressControl('Discard');
    await waitFor(() => expect(screen.queryByText('My bicycle')).not.toBeOnTheScreen());
  });

  it('can be copied after the member was removed from its group', async () => {
    const conversationId = await createGroup(chat.tarek, 'Thermo', [chat.lena]);
    await startSignedInApp(chat.lena);
    await openChatRoom('Thermo');
    await setOnline(false);
    await writeMessage('Too late');
    await chat.tarek.call('updateGroup', { conversationId, removedMemberId: chat.lena.id });
    await setOnline(true);

    await pressControl('1 unsent message');
    await pressControl('Copy text');

    expect(setStringAsync).toHaveBeenCalledWith('Too late');
  });

  it('can be discarded from the chat list after its recipient was blocked', async () => {
    await startInRoom(chat, 'refusing');
    await sendPhoto('My bicycle');
    await pressControl('Back');
    await storeBlock(chat.lena, chat.tarek);

    await pressControl('1 unsent message');
    await screen.findByRole('heading', { name: 'Chat no longer available' });
    await pressControl('Discard');

    expect(await screen.findByText('No message is waiting to be sent.')).toBeOnTheScreen();
  });

  it('is named in a warning at sign-out, and then erased', async () => {
    await startInRoom(chat);
    await storeBlock(chat.tarek, chat.lena);
    await writeMessage('Never delivered');
    await waitUntilStored('Never delivered');
    await pressControl('Back');
    await openSettingsScreen();
    await pressControl('Sign out');
    await screen.findByText(/You have unsent content/);
    await pressControl('Sign out');
    await screen.findByLabelText('University e-mail');
    await waitFor(async () => expect(await readPhoneStorage()).not.toMatch(/Never delivered|Hello Lena/));
  });
});
