import { MESSAGE_MAX_LENGTH } from '@lichthof/domain/chat/messages';
import { failOutboxMessage, getNextMessages, OUTBOX_MAX_LENGTH, queueMessage, useOutboxStore } from './outbox';

const getMessages = () => useOutboxStore.getState().messages;
const getNextTexts = () => getNextMessages(getMessages()).map(({ text }) => text);

beforeEach(() => {
  useOutboxStore.setState({ messages: [] });
  queueMessage({ conversationId: 'a', text: 'a1' });
  queueMessage({ conversationId: 'a', text: 'a2' });
  queueMessage({ conversationId: 'b', text: 'b1' });
});

it('offers the oldest message of each conversation', () => {
  expect(getNextTexts()).toEqual(['a1', 'b1']);
});

it('skips a failed message', () => {
  failOutboxMessage(getMessages()[0]!.id, null);
  expect(getNextTexts()).toEqual(['a2', 'b1']);
});

it('refuses messages beyond its size limit', () => {
  const results = Array.from({ length: 100 }, () =>
    queueMessage({ conversationId: 'a', text: 'x'.repeat(MESSAGE_MAX_LENGTH) }),
  );
  expect(results.at(-1)).toBe(false);
  expect(JSON.stringify(getMessages()).length).toBeLessThanOrEqual(OUTBOX_MAX_LENGTH);
});
