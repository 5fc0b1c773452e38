import { getImageKeys, type Message } from '@lichthof/domain/chat/messages';
import { getAllMessagesQuery, getConversationReadPositionsQuery } from '@lichthof/domain/chat/queries';
import { deleteAll, forEachPage } from '@lichthof/functions/core/firestore';
import { deleteAttachments } from '@lichthof/functions/media/attachments';
import { redactNotifications } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { getConversationRef } from './references';

/** Deletes the messages, images and read positions of a deleted conversation. */
export async function deleteConversationData({ firestore }: Services, conversationId: string): Promise<void> {
  // A team chat has a fixed id and may have been created again since the event.
  if ((await getConversationRef(firestore, conversationId).get()).exists) return;
  await forEachPage<Message>(firestore, getAllMessagesQuery(conversationId), (messages) =>
    firestore.runTransaction(async (transaction) => {
      for (const message of messages) {
        transaction.delete(message.ref);
        deleteAttachments(firestore, transaction, getImageKeys(message.data()));
      }
    }),
  );
  await deleteAll(firestore, getConversationReadPositionsQuery(conversationId));
  await redactNotifications(firestore, { type: 'conversation', id: conversationId });
}
