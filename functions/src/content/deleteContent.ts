import { deleteContentRequestSchema, type ContentType } from '@lichthof/domain/content/content';
import type { OkResult } from '@lichthof/domain/core/results';
import { deleteMessage } from '@lichthof/functions/chat/messages';
import { defineOperation } from '@lichthof/functions/core/operation';
import { deleteComment } from '@lichthof/functions/feed/comments';
import { deletePost } from '@lichthof/functions/feed/posts';
import { deleteListing } from '@lichthof/functions/market/listingState';
import { getTargetItemRef } from '@lichthof/functions/moderation/targets';
import { redactNotifications } from '@lichthof/functions/notifications/inbox';
import { deleteProject } from '@lichthof/functions/projects/projects';
import { deletePoll } from '@lichthof/functions/polls/polls';
import type { ContentDeleter } from './contentDefinition';

const DELETERS: Record<ContentType, ContentDeleter> = {
  post: deletePost,
  project: deleteProject,
  comment: deleteComment,
  listing: deleteListing,
  poll: deletePoll,
  message: deleteMessage,
};

export const deleteContent = defineOperation(
  { schema: deleteContentRequestSchema },
  async (services, user, { targetType, targetId }): Promise<OkResult> => {
    await DELETERS[targetType](services, user, targetId);
    // A deleter also succeeds, without deleting, for an item that the caller must not learn of.
    const item = await getTargetItemRef(services.firestore, { targetType, targetId }).get();
    if (!item.exists) await redactNotifications(services.firestore, { type: targetType, id: targetId });
    return { status: 'ok' };
  },
);
