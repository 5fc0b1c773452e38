import type { Feature } from '@lichthof/functions/core/feature';
import { createComment, deletePostComments, markCommentHelpful, updateComment } from './comments';
import { createPost, updatePost } from './posts';

export const feedFeature: Feature = {
  operations: { createPost, updatePost, createComment, updateComment, markCommentHelpful },
  triggers: { onPostDeleted: { collection: 'posts', event: 'deleted', run: deletePostComments } },
};
