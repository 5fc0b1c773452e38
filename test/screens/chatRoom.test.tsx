import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { createFakePushGateway } from '@lichthof/dev/fakePushGateway';
import { fillField, pressControl } from '@test/app/actions';
import {
  createDirectChat,
  createGroup,
  openChatRoom,
  sendMessage,
  startInRoom,
  type DirectChat,
} from '@test/app/chatActions';
import {
  restartApp,
  setAppState,
  setOnline,
  startApp,
  startSignedInApp,
  stopApp,
  waitUntilStored,
} from '@test/app/phone';
import { writeStoredFields } from '@test/http/httpClient';

let chat: DirectChat;

beforeEach(async () => {
  chat = await createDirectChat();
});

it('offers the links of a message in its menu, where a screen reader reaches them', async () => {
  await sendMessage(chat.tarek, chat.conversationId, 'See example.org/notes');
  await startSignedInApp(chat.lena);
  await openChatRoom('Tarek Haddad');
  fireEvent(await screen.findByText('See example.org/notes'), 'longPress');
  await pressControl('https://example.org/notes');
  expect(openURL).toHaveBeenCalledWith('https://example.org/notes');
});

it('restores the draft and the messages after an offline restart', async () => {
  await startInRoom(chat);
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
  await startInRoom(chat);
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
  await startInRoom(chat);
  fireEvent(screen.getByText('Hello Lena'), 'longPress');
  await pressControl('Copy text');
  await screen.findByText('Text copied');
  expect(setStringAsync).toHaveBeenCalledWith('Hello Lena');
});

it('names the sender of a message in a group', async () => {
  await sendMessage(chat.tarek, await createGroup(chat.lena, 'Thermo', [chat.tarek]), 'Hello all');
  await startSignedInApp(chat.lena);
  await openChatRoom('Thermo');
  expect(await within(await screen.findByTestId('message-list')).findByText('Tarek Haddad')).toBeOnTheScreen();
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
