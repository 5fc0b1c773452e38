import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@test/app/actions';
import { createDirectChat, openChatRoom, sendMessage } from '@test/app/chatActions';
import { createModerator, openCase, sendReport } from '@test/app/moderationActions';
import { restartApp, signInAs, startSignedInApp } from '@test/app/phone';

it('shows the moderator a reported message after its sender has deleted it and the account', async () => {
  const { lena, tarek, conversationId } = await createDirectChat();
  const text = `Threat ${conversationId}`;
  const messageId = await sendMessage(tarek, conversationId, text);
  const moderator = await createModerator(lena.institution);
  await startSignedInApp(lena);
  await openChatRoom('Tarek Haddad');
  fireEvent(await screen.findByText(text), 'longPress');
  await pressControl('Report message');
  await sendReport();
  await pressControl('Done');

  await tarek.call('deleteContent', { targetType: 'message', targetId: messageId });
  await tarek.call('deleteAccount', {});

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  await restartApp();
  await signInAs(moderator);
  await openCase(/Open/, text);
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByText('Tarek Haddad')).toBeOnTheScreen();
});
