import { formatMessagePush } from '@lichthof/domain/chat/pushTexts';
import { getMutedReadPositionsQuery } from '@lichthof/domain/chat/queries';
import type { ReadPosition } from '@lichthof/domain/chat/readPositions';
import { forEachPage } from '@lichthof/functions/core/firestore';
import { sendPush } from '@lichthof/functions/notifications/sendPush';
import type { Services } from '@lichthof/functions/services/services';
import { getConversationRef, getMessageRef } from './references';

/** Pushes a new message to the members who have not muted its conversation. `sendPush` skips the sender and blockers. */
export async function pushMessage(services: Services, messageId: string): Promise<void> {
  const { firestore } = services;
  const message = (await getMessageRef(firestore, messageId).get()).data();
  if (!message || message.isDeleted || message.hidden) return;
  const conversation = (await getConversationRef(firestore, message.conversationId).get()).data();
  if (!conversation || conversation.hidden) return;

  const recipientIds = new Set(conversation.memberIds);
  await forEachPage<ReadPosition>(firestore, getMutedReadPositionsQuery(conversation.id), async (positions) => {
    for (const position of positions) recipientIds.delete(position.data().userId);
  });
  await sendPush(services, [...recipientIds], {
    eventId: `message_${messageId}`,
    actorId: message.senderId,
    category: 'messages',
    target: { type: 'conversation', id: conversation.id },
    getText: (locale) => formatMessagePush(conversation, message, locale),
  });
}
