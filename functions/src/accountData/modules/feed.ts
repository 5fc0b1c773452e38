import type { Comment } from '@lichthof/domain/feed/comments';
import type { Post } from '@lichthof/domain/feed/posts';
import { createContentStep } from '@lichthof/functions/accountData/contentStep';
import { createExportSection, createSequentialStep, type DataModule } from '@lichthof/functions/accountData/dataModule';
import { deleteComment } from '@lichthof/functions/feed/comments';
import { deletePost } from '@lichthof/functions/feed/posts';

export const feedData: DataModule = {
  exportSections: {
    posts: createExportSection<Post>('posts', [
      'id',
      'type',
      'title',
      'body',
      'tags',
      'attachmentKeys',
      'hidden',
      'createdAtMs',
      'editedAtMs',
    ]),
    comments: createExportSection<Comment>('comments', ['id', 'postId', 'body', 'hidden', 'createdAtMs', 'editedAtMs']),
  },
  deletionSteps: [createContentStep('posts', 'post', deletePost), createSequentialStep('comments', deleteComment)],
};
