import { expect, it } from 'vitest';
import { countUnreadMessages } from './readPositions';

const conversation = { messageCount: 10, messageCountBySender: { lena: 2, tarek: 5, mira: 3 } };
const position = { readCount: 6, readCountBySender: { lena: 1, tarek: 4, mira: 1 } };

it('counts the messages after the read position', () => {
  expect(countUnreadMessages(conversation, position, [])).toBe(4);
});

it('counts every message without a read position', () => {
  expect(countUnreadMessages(conversation, null, [])).toBe(10);
});

it('subtracts only those messages of ignored senders that follow the read position', () => {
  expect(countUnreadMessages(conversation, position, ['lena', 'tarek'])).toBe(2);
});

it('returns 0 if the read position is newer than the conversation', () => {
  expect(countUnreadMessages(conversation, { readCount: 11 }, [])).toBe(0);
});
