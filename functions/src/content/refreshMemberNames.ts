import type { Firestore } from 'firebase-admin/firestore';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import type { Message } from '@lichthof/domain/chat/messages';
import { createFieldQuery } from '@lichthof/domain/core/querySpec';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import { getConversationRef } from '@lichthof/functions/chat/references';
import { forEachPage, ignoreStaleTarget } from '@lichthof/functions/core/firestore';

function refreshActorNames(firestore: Firestore, { id, displayName }: Profile): Promise<void> {
  const isOutdated = (entry: InboxEntry): boolean => 'actorName' in entry && entry.actorName !== displayName;
  return forEachPage<InboxEntry>(firestore, createFieldQuery('notifications', 'actorId', '==', id), (entries) =>
    Promise.all(
      entries
        .filter((entry) => isOutdated(entry.data()))
        .map(({ ref }) => ref.update({ actorName: displayName }).catch(ignoreStaleTarget)),
    ),
  );
}

/** Finds the conversations through the member's messages, which also reaches the groups that they have left. */
function refreshPreviewNames(firestore: Firestore, { id, displayName }: Profile): Promise<void> {
  const senderName = getFirstName(displayName);
  const isOutdated = (conversation: Conversation | undefined): boolean =>
    conversation?.lastMessage?.senderId === id && conversation.lastMessage.senderName !== senderName;

  async function refreshPreview(conversationId: string): Promise<void> {
    const ref = getConversationRef(firestore, conversationId);
    // Most conversations need no change, and a read outside a transaction does not lock them.
    if (!isOutdated((await ref.get()).data())) return;
    await firestore.runTransaction(async (transaction) => {
      if (isOutdated((await transaction.get(ref)).data()))
        transaction.update(ref, toStoredFields({ 'lastMessage.senderName': senderName }));
    });
  }

  return forEachPage<Message>(firestore, createFieldQuery('messages', 'senderId', '==', id), (messages) => {
    const conversationIds = new Set(messages.map((message) => message.data().conversationId));
    return Promise.all([...conversationIds].map(refreshPreview));
  });
}

/** Updates the documents that hold only the member's name: the notifications that they caused and chat list previews. */
export async function refreshMemberNames(firestore: Firestore, profile: Profile): Promise<void> {
  await Promise.all([refreshActorNames(firestore, profile), refreshPreviewNames(firestore, profile)]);
}
