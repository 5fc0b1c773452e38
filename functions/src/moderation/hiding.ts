import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getMessagePreview, type Message } from '@lichthof/domain/chat/messages';
import type { Comment } from '@lichthof/domain/feed/comments';
import { getTargetContent, type TargetRef } from '@lichthof/domain/moderation/targets';
import type { Application } from '@lichthof/domain/projects/applications';
import { getConversationRef } from '@lichthof/functions/chat/references';
import { getCommentRef, getPostRef } from '@lichthof/functions/feed/references';
import { getMediaRef } from '@lichthof/functions/media/references';
import { redactNotifications, updateTargetSummary } from '@lichthof/functions/notifications/inbox';
import { getProjectRef } from '@lichthof/functions/projects/references';
import { updateTeamChatName } from '@lichthof/functions/projects/teamChat';
import { getTargetItemRef, parseTarget } from './targets';

/** Updates what the parent document holds about `item`, whose `hidden` is the new value. */
type ParentUpdater<Item> = (firestore: Firestore, transaction: Transaction, item: Item) => Promise<void>;

const updatePost: ParentUpdater<Comment> = async (firestore, transaction, { id, postId, hidden, wasHelpful }) => {
  const postRef = getPostRef(firestore, postId);
  const post = (await transaction.get(postRef)).data();
  if (!post) return;
  if (hidden) {
    const isHelpful = post.helpfulCommentId === id;
    transaction.update(getCommentRef(firestore, id), { wasHelpful: isHelpful });
    transaction.update(postRef, {
      commentCount: post.commentCount - 1,
      helpfulCommentId: isHelpful ? null : post.helpfulCommentId,
    });
  } else {
    // A mark that the post's author has set since then takes precedence.
    const helpfulCommentId = post.helpfulCommentId ?? (wasHelpful ? id : null);
    transaction.update(postRef, { commentCount: post.commentCount + 1, helpfulCommentId });
  }
};

const updateConversation: ParentUpdater<Message> = async (firestore, transaction, message) => {
  const conversationRef = getConversationRef(firestore, message.conversationId);
  const conversation = (await transaction.get(conversationRef)).data();
  if (!conversation) return;
  transaction.update(conversationRef, {
    deletedMessageCount: conversation.deletedMessageCount + 1,
    lastMessage: conversation.lastMessage?.id === message.id ? getMessagePreview(message) : conversation.lastMessage,
  });
};

const updateProject: ParentUpdater<Application> = async (firestore, transaction, { projectId, state, hidden }) => {
  const projectRef = getProjectRef(firestore, projectId);
  const project = (await transaction.get(projectRef)).data();
  if (project && state === 'pending')
    transaction.update(projectRef, { pendingCount: project.pendingCount + (hidden ? -1 : 1) });
};

/**
 * Hides or restores an item and its files. Returns false if the item is gone or already in that state.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function setTargetHidden(
  firestore: Firestore,
  transaction: Transaction,
  targetRef: TargetRef,
  hidden: boolean,
): Promise<boolean> {
  const itemRef = getTargetItemRef(firestore, targetRef);
  const target = parseTarget(targetRef.targetType, await transaction.get(itemRef));
  if (!target || target.type === 'user' || target.item.hidden === hidden) return false;
  if (target.type === 'comment') await updatePost(firestore, transaction, { ...target.item, hidden });
  if (target.type === 'message') await updateConversation(firestore, transaction, { ...target.item, hidden });
  if (target.type === 'application') await updateProject(firestore, transaction, { ...target.item, hidden });
  if (target.type === 'project') await updateTeamChatName(firestore, transaction, { ...target.item, hidden });

  // The new version makes `onProjectUpdated` rewrite the summary that each application embeds.
  transaction.update(itemRef, target.type === 'project' ? { hidden, version: target.item.version + 1 } : { hidden });
  for (const key of getTargetContent(target).mediaKeys) transaction.update(getMediaRef(firestore, key), { hidden });
  return true;
}

/** Removes the item's title and photo from the notifications that point to it while it is hidden, and puts them back after. */
export async function syncNotifications(firestore: Firestore, targetRef: TargetRef): Promise<void> {
  const snapshot = await getTargetItemRef(firestore, targetRef).get();
  const target = parseTarget(targetRef.targetType, snapshot);
  if (!target || target.type === 'user') return;
  const { title, coverKey } = getTargetContent(target);
  const notificationTarget = { type: target.type, id: target.item.id };
  const imageKey = target.type === 'listing' ? coverKey : null;
  if (target.item.hidden) await redactNotifications(firestore, notificationTarget);
  else await updateTargetSummary(firestore, notificationTarget, { title, imageKey });
  // If the item was hidden or restored meanwhile, this run may have overwritten the changes of the newer run.
  if ((await snapshot.ref.get()).get('hidden') === !target.item.hidden) await syncNotifications(firestore, targetRef);
}
