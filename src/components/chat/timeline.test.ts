import type { Message } from '@lichthof/domain/chat/messages';
import type { OutboxMessage } from '@/stores/outbox';
import { buildTimeline } from './timeline';

const createMessage = (id: string, senderId: string, localTime: string) =>
  ({ id, senderId, sentAtMs: new Date(localTime).getTime() }) as Message;
const createUnsentMessage = (id: string) => ({ id }) as OutboxMessage;
const first = createMessage('first', 'lena', '2027-01-10T23:58');

it('puts the stored messages in the order of the server above the unsent ones', () => {
  const timeline = buildTimeline(
    [createMessage('second', 'tarek', '2027-01-10T23:59'), first],
    [createUnsentMessage('unsent')],
  );
  expect(timeline.map(({ id }) => id)).toEqual(['first', 'second', 'unsent']);
});

it('shows a message once while it is both stored and in the outbox', () => {
  expect(buildTimeline([first], [createUnsentMessage('first')])).toMatchObject([{ type: 'stored' }]);
});

it.each([
  ['2027-01-10T23:59', false],
  ['2027-01-11T00:00', true],
])('gives a following message at %s a day separator: %s', (localTime, startsDay) => {
  expect(buildTimeline([createMessage('second', 'lena', localTime), first], [])[1]).toMatchObject({ startsDay });
});

it.each([
  ['lena', false],
  ['tarek', true],
])('starts a cluster at a following message by %s: %s', (senderId, startsCluster) => {
  expect(buildTimeline([createMessage('second', senderId, '2027-01-10T23:59'), first], [])[1]).toMatchObject({
    startsCluster,
  });
});
