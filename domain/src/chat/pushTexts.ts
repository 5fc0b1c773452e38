import type { Locale } from '@lichthof/domain/core/locale';
import type { NotificationText } from '@lichthof/domain/notifications/texts';
import type { Conversation } from './conversations';
import type { Message } from './messages';

const ACTIONS = {
  de: { text: 'hat eine Nachricht gesendet.', photo: 'hat ein Foto gesendet.' },
  en: { text: 'sent a message.', photo: 'sent a photo.' },
};

/** Omits the content of `message`: a delivered push cannot be recalled when the message is deleted. */
export function formatMessagePush(
  conversation: Conversation,
  { sender, imageKey }: Message,
  locale: Locale,
): NotificationText {
  const action = ACTIONS[locale][imageKey === null ? 'text' : 'photo'];
  if (conversation.kind === 'direct') return { title: sender.displayName, body: action };
  return { title: conversation.name, body: `${sender.displayName} ${action}` };
}
