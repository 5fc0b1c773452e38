import { randomUUID } from 'expo-crypto';
import type { ContextRef } from '@lichthof/domain/chat/conversations';
import { i18n } from '@/i18n/i18n';
import type { LocalFile } from '@/services/deviceFiles';
import type { Refusal } from '@/services/refusalError';
import { createPersistedStore } from './createPersistedStore';
import { showToast } from './toast';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps the value well below Android's 2 MB row limit.
export const OUTBOX_MAX_LENGTH = 300_000;

export interface MessageContent {
  conversationId: string;
  text?: string;
  photo?: LocalFile;
  contextRef?: ContextRef;
}

export interface OutboxMessage extends MessageContent {
  /** Becomes the id of the message, so a repeated request cannot duplicate it. */
  id: string;
  deliveryState: 'sending' | 'failed';
  /** Null unless the server refused the message. */
  refusal: Refusal | null;
}

/** Holds the unsent messages of all conversations in sending order. */
export const useOutboxStore = createPersistedStore<{ messages: OutboxMessage[] }>('outbox', { messages: [] });

/** Appends a message to the outbox. If the outbox is full, it tells the member and returns false. */
export function queueMessage(content: MessageContent): boolean {
  const message: OutboxMessage = { ...content, id: randomUUID(), deliveryState: 'sending', refusal: null };
  const messages = [...useOutboxStore.getState().messages, message];
  if (JSON.stringify(messages).length > OUTBOX_MAX_LENGTH) {
    showToast(i18n.t('chat.outbox.full'));
    return false;
  }
  useOutboxStore.setState({ messages });
  return true;
}

export function removeOutboxMessage(messageId: string): void {
  useOutboxStore.setState(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
}

export function failOutboxMessage(messageId: string, refusal: Refusal | null): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.id === messageId ? { ...message, deliveryState: 'failed', refusal } : message,
    ),
  }));
}

/** Moves a failed message to the end of the queue, which is where the server will order it. */
export function retryOutboxMessage(message: OutboxMessage): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: [
      ...messages.filter(({ id }) => id !== message.id),
      { ...message, deliveryState: 'sending', refusal: null },
    ],
  }));
}

/** Returns the oldest message of each conversation that has not failed. */
export function getNextMessages(messages: OutboxMessage[]): OutboxMessage[] {
  const nextMessages = new Map<string, OutboxMessage>();
  for (const message of messages) {
    if (message.deliveryState === 'sending' && !nextMessages.has(message.conversationId))
      nextMessages.set(message.conversationId, message);
  }
  return [...nextMessages.values()];
}

export function hasOutboxMessages(): boolean {
  return useOutboxStore.getState().messages.length > 0;
}
