import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { createTextSchema } from '@lichthof/domain/core/text';

export const COMMENT_MAX_LENGTH = 2000;
export const commentBodySchema = createTextSchema({ min: 1, max: COMMENT_MAX_LENGTH });

export const createCommentRequestSchema = z
  .object({ id: newIdSchema, postId: idSchema, body: commentBodySchema })
  .strict();
export type CreateCommentRequest = z.input<typeof createCommentRequestSchema>;
export type CreateCommentResult = OkResult | NotFoundResult | { status: 'blocked' };

export const updateCommentRequestSchema = z.object({ commentId: idSchema, body: commentBodySchema }).strict();
export type UpdateCommentRequest = z.input<typeof updateCommentRequestSchema>;

/** A null `commentId` clears the mark. */
export const markHelpfulRequestSchema = z.object({ postId: idSchema, commentId: idSchema.nullable() }).strict();
export type MarkHelpfulRequest = z.input<typeof markHelpfulRequestSchema>;

export interface Comment {
  id: string;
  postId: string;
  authorId: string;
  author: Profile;
  body: string;
  hidden: boolean;
  /** Whether the comment had the helpful mark when it was hidden. */
  wasHelpful?: boolean;
  createdAtMs: number;
  editedAtMs: number | null;
}
