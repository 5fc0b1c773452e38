import { isSameDay } from 'date-fns/isSameDay';
import type { Message } from '@lichthof/domain/chat/messages';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import type { OutboxMessage } from '@/stores/outbox';

const CLUSTER_MAX_GAP_MS = 5 * MINUTE_MS;

/** A cluster is a run of messages by one sender in quick succession. It shows one name and one time. */
export interface MessagePosition {
  startsDay: boolean;
  startsCluster: boolean;
  endsCluster: boolean;
}

export type TimelineItem =
  | ({ type: 'stored'; id: string; message: Message } & MessagePosition)
  | { type: 'unsent'; id: string; message: OutboxMessage };

function isSameCluster(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later || earlier.senderId !== later.senderId) return false;
  return later.sentAtMs - earlier.sentAtMs <= CLUSTER_MAX_GAP_MS && isSameDay(earlier.sentAtMs, later.sentAtMs);
}

/** Returns the rows of a room from top to bottom: the stored messages in the server's order, then the outbox. */
export function buildTimeline(newestFirst: Message[], unsentMessages: OutboxMessage[]): TimelineItem[] {
  const messages = [...newestFirst].reverse();
  const storedIds = new Set(messages.map(({ id }) => id));
  const storedItems = messages.map((message, index): TimelineItem => {
    const previous = messages[index - 1];
    return {
      type: 'stored',
      id: message.id,
      message,
      startsDay: !previous || !isSameDay(previous.sentAtMs, message.sentAtMs),
      startsCluster: !isSameCluster(previous, message),
      endsCluster: !isSameCluster(message, messages[index + 1]),
    };
  });
  // The listener can report a message before the response to its request arrives.
  const unsentItems = unsentMessages
    .filter(({ id }) => !storedIds.has(id))
    .map((message): TimelineItem => ({ type: 'unsent', id: message.id, message }));
  return [...storedItems, ...unsentItems];
}
