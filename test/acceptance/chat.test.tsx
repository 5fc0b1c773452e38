import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@test/app/actions';
import { createDirectChat, openChatRoom, writeMessage } from '@test/app/chatActions';
import { nativeState } from '@test/app/nativeState';
import { setOnline, startSignedInApp, stopApp } from '@test/app/phone';
import { findStoredIds } from '@test/http/httpClient';

it('check 11: refuses a message to a member who has blocked the sender', async () => {
  const { lena, tarek, conversationId } = await createDirectChat();
  await startSignedInApp(lena);
  await openChatRoom('Tarek Haddad');
  await pressControl('Options');
  await pressControl('Block');
  await screen.findByText('Block Tarek Haddad?');
  await pressControl('Block');
  await screen.findByText('You blocked this member');
  await waitFor(async () => expect(await findStoredIds('blocks', 'userId', lena.id)).toHaveLength(1));
  await stopApp();
  await AsyncStorage.clear();
  nativeState.secureStore.clear();

  await startSignedInApp(tarek);
  await openChatRoom('Lena Hoffmann');
  await writeMessage('Are you there?');

  expect(await screen.findByText('Not sent · That is not possible with this member.')).toBeOnTheScreen();
  expect(await findStoredIds('messages', 'conversationId', conversationId)).toHaveLength(1);
});

it('check 12: shows an offline message as sending, and as sent after reconnecting', async () => {
  const { lena } = await createDirectChat();
  await startSignedInApp(lena);
  await openChatRoom('Tarek Haddad');
  await setOnline(false);

  await writeMessage('See you in the courtyard');
  expect(await screen.findByText('Sending …')).toBeOnTheScreen();
  expect(await findStoredIds('messages', 'senderId', lena.id)).toEqual([]);

  await setOnline(true);
  expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText('Sending …')).not.toBeOnTheScreen();
  expect(await findStoredIds('messages', 'senderId', lena.id)).toHaveLength(1);
});
