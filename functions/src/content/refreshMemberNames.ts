import type { Firestore } from 'firebase-admin/firestore';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import { createFieldQuery } from '@lichthof/domain/core/querySpec';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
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

function refreshPreviewNames(firestore: Firestore, { id, displayName }: Profile): Promise<void> {
  const senderName = getFirstName(displayName);
  const isOutdated = (conversation: Conversation | undefined): boolean =>
    conversation?.lastMessage?.senderId === id && conversation.lastMessage.senderName !== senderName;
  return forEachPage<Conversation>(
    firestore,
    createFieldQuery('conversations', 'memberIds', 'array-contains', id),
    (conversations) =>
      Promise.all(
        conversations
          .filter((conversation) => isOutdated(conversation.data()))
          .map(({ ref }) =>
            // Another member's message may have replaced the preview since the page was read.
            firestore.runTransaction(async (transaction) => {
              if (isOutdated((await transaction.get(ref)).data()))
                transaction.update(ref, toStoredFields({ 'lastMessage.senderName': senderName }));
            }),
          ),
      ),
  );
}

/** Updates the documents that hold only the member's name: the notifications that they caused and chat list previews. */
export async function refreshMemberNames(firestore: Firestore, profile: Profile): Promise<void> {
  await Promise.all([refreshActorNames(firestore, profile), refreshPreviewNames(firestore, profile)]);
}
