import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { getPublicProfile } from '@lichthof/domain/accounts/users';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import {
  createCommentRequestSchema,
  markHelpfulRequestSchema,
  updateCommentRequestSchema,
  type Comment,
  type CreateCommentResult,
} from '@lichthof/domain/feed/comments';
import { getAllCommentsQuery } from '@lichthof/domain/feed/queries';
import { hasBlocked } from '@lichthof/functions/blocking/blocks';
import type { ContentDeleter } from '@lichthof/functions/content/contentDefinition';
import { assertOwner } from '@lichthof/functions/core/access';
import { forEachPage, hasErrorCode } from '@lichthof/functions/core/firestore';
import { deleteWithTombstone, isRepeatedRequest } from '@lichthof/functions/core/idempotency';
import { defineOperation } from '@lichthof/functions/core/operation';
import type { Services } from '@lichthof/functions/services/services';
import { getCommentRef, getPostRef } from './references';

/** Writes a batch rather than a transaction, so that simultaneous comments on one post do not contend for a lock. */
export const createComment = defineOperation(
  { schema: createCommentRequestSchema, rateLimit: 'comments' },
  async ({ firestore, clock }, user, request): Promise<CreateCommentResult> => {
    const commentRef = getCommentRef(firestore, request.id);
    const postRef = getPostRef(firestore, request.postId);
    const [isRepeated, postSnapshot] = await Promise.all([
      isRepeatedRequest(firestore, commentRef, 'authorId', user.id),
      postRef.get(),
    ]);
    const post = postSnapshot.data();
    if (isRepeated) return { status: 'ok' };
    if (!post || post.hidden) return { status: 'notFound' };
    if (await hasBlocked(firestore, post.authorId, user.id)) return { status: 'blocked' };

    const batch = firestore.batch().update(postRef, { commentCount: FieldValue.increment(1) });
    batch.create(commentRef, {
      ...request,
      authorId: user.id,
      author: getPublicProfile(user),
      hidden: false,
      createdAtMs: clock.getTimeMs(),
      editedAtMs: null,
    });
    try {
      await batch.commit();
    } catch (error) {
      if (hasErrorCode(error, GrpcStatus.NOT_FOUND)) return { status: 'notFound' };
      if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    }
    return { status: 'ok' };
  },
);

export const updateComment = defineOperation(
  { schema: updateCommentRequestSchema },
  ({ firestore, clock }, user, { commentId, body }) =>
    firestore.runTransaction(async (transaction): Promise<OkResult | NotFoundResult> => {
      const commentRef = getCommentRef(firestore, commentId);
      const comment = (await transaction.get(commentRef)).data();
      if (!comment || comment.hidden) return { status: 'notFound' };
      assertOwner(user, comment.authorId);
      if (body !== comment.body) {
        transaction.update(commentRef, toStoredFields({ body, editedAtMs: clock.getTimeMs() }));
      }
      return { status: 'ok' };
    }),
);

export const markCommentHelpful = defineOperation(
  { schema: markHelpfulRequestSchema },
  ({ firestore }, user, { postId, commentId }) =>
    firestore.runTransaction(async (transaction): Promise<OkResult | NotFoundResult> => {
      const postRef = getPostRef(firestore, postId);
      const post = (await transaction.get(postRef)).data();
      if (!post) return { status: 'notFound' };
      assertOwner(user, post.authorId);
      if (commentId !== null) {
        const comment = (await transaction.get(getCommentRef(firestore, commentId))).data();
        if (comment?.postId !== postId || comment.hidden) return { status: 'notFound' };
      }
      transaction.update(postRef, { helpfulCommentId: commentId });
      return { status: 'ok' };
    }),
);

export const deleteComment: ContentDeleter = ({ firestore }, user, commentId) =>
  firestore.runTransaction(async (transaction) => {
    const commentRef = getCommentRef(firestore, commentId);
    const comment = (await transaction.get(commentRef)).data();
    if (!comment) return;
    assertOwner(user, comment.authorId);
    const postRef = getPostRef(firestore, comment.postId);
    const post = (await transaction.get(postRef)).data();

    deleteWithTombstone(transaction, commentRef);
    if (!post) return;
    transaction.update(postRef, {
      commentCount: FieldValue.increment(-1),
      helpfulCommentId: post.helpfulCommentId === commentId ? null : post.helpfulCommentId,
    });
  });

export function deletePostComments({ firestore }: Services, postId: string): Promise<void> {
  return forEachPage<Comment>(firestore, getAllCommentsQuery(postId), (comments) =>
    firestore.runTransaction(async (transaction) => {
      for (const { ref } of comments) deleteWithTombstone(transaction, ref);
    }),
  );
}
