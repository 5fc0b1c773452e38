import { isDeepStrictEqual } from 'node:util';
import { getPublicProfile } from '@lichthof/domain/accounts/users';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import {
  createPostRequestSchema,
  updatePostRequestSchema,
  type CreatePostResult,
  type UpdatePostResult,
} from '@lichthof/domain/feed/posts';
import type { ContentDeleter } from '@lichthof/functions/content/contentDefinition';
import { assertOwner } from '@lichthof/functions/core/access';
import { deleteWithTombstone, isRepeatedRequest } from '@lichthof/functions/core/idempotency';
import { defineOperation } from '@lichthof/functions/core/operation';
import { deleteAttachments, replaceAttachments } from '@lichthof/functions/media/attachments';
import { getPostRef } from './references';

export const createPost = defineOperation(
  { schema: createPostRequestSchema, rateLimit: 'posts' },
  ({ firestore, clock }, user, request) =>
    firestore.runTransaction(async (transaction): Promise<CreatePostResult> => {
      const postRef = getPostRef(firestore, request.id);
      if (await isRepeatedRequest(transaction, postRef, 'authorId', user.id)) return { status: 'ok' };
      const media = await replaceAttachments(transaction, postRef, {
        ownerId: user.id,
        kind: 'post',
        keys: request.attachmentKeys,
      });
      if (media.status !== 'ok') return media;

      transaction.create(postRef, {
        ...request,
        authorId: user.id,
        author: getPublicProfile(user),
        institutionId: user.institutionId,
        attachments: media.attachments,
        commentCount: 0,
        helpfulCommentId: null,
        hidden: false,
        createdAtMs: clock.getTimeMs(),
        editedAtMs: null,
      });
      return { status: 'ok' };
    }),
);

export const updatePost = defineOperation(
  { schema: updatePostRequestSchema },
  ({ firestore, clock }, user, { postId, ...changes }) =>
    firestore.runTransaction(async (transaction): Promise<UpdatePostResult> => {
      const postRef = getPostRef(firestore, postId);
      const post = (await transaction.get(postRef)).data();
      if (!post || post.hidden) return { status: 'notFound' };
      assertOwner(user, post.authorId);
      if (isDeepStrictEqual({ ...post, ...changes }, post)) return { status: 'ok' };
      const media = await replaceAttachments(transaction, postRef, {
        ownerId: user.id,
        kind: 'post',
        keys: changes.attachmentKeys,
        previousKeys: post.attachmentKeys,
      });
      if (media.status !== 'ok') return media;

      transaction.update(
        postRef,
        toStoredFields({ ...changes, attachments: media.attachments, editedAtMs: clock.getTimeMs() }),
      );
      return { status: 'ok' };
    }),
);

/** The `onPostDeleted` trigger deletes the comments. The rules withhold them as soon as the post is gone. */
export const deletePost: ContentDeleter = ({ firestore }, user, postId) =>
  firestore.runTransaction(async (transaction) => {
    const postRef = getPostRef(firestore, postId);
    const post = (await transaction.get(postRef)).data();
    if (!post) return;
    assertOwner(user, post.authorId);
    deleteAttachments(firestore, transaction, post.attachmentKeys);
    deleteWithTombstone(transaction, postRef);
  });
