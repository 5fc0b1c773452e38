import { z } from 'zod/v3';
import type { Profile } from '@lichthof/domain/accounts/users';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult, OkResult } from '@lichthof/domain/core/results';
import { tagsSchema } from '@lichthof/domain/core/tags';
import { createTextSchema, titleSchema } from '@lichthof/domain/core/text';
import { createMediaKeysSchema, type Attachment, type UploadExpiredResult } from '@lichthof/domain/media/media';

export const POST_TYPES = ['question', 'work', 'idea'] as const;
export type PostType = (typeof POST_TYPES)[number];
export const POST_BODY_MAX_LENGTH = 5000;
export const POST_ATTACHMENT_MAX_COUNT = 4;

export const postFieldsSchema = z.object({
  type: z.enum(POST_TYPES),
  title: titleSchema,
  body: createTextSchema({ min: 0, max: POST_BODY_MAX_LENGTH }),
  tags: tagsSchema,
});
export type PostFields = z.infer<typeof postFieldsSchema>;

const attachmentKeys = createMediaKeysSchema(POST_ATTACHMENT_MAX_COUNT);

export const createPostRequestSchema = postFieldsSchema.extend({ id: newIdSchema, attachmentKeys }).strict();
export type CreatePostRequest = z.input<typeof createPostRequestSchema>;
export type CreatePostResult = OkResult | UploadExpiredResult;

export const updatePostRequestSchema = postFieldsSchema.extend({ postId: idSchema, attachmentKeys }).strict();
export type UpdatePostRequest = z.input<typeof updatePostRequestSchema>;
export type UpdatePostResult = CreatePostResult | NotFoundResult;

export interface Post extends PostFields {
  id: string;
  authorId: string;
  author: Profile;
  institutionId: string;
  attachmentKeys: string[];
  attachments: Attachment[];
  commentCount: number;
  helpfulCommentId: string | null;
  hidden: boolean;
  createdAtMs: number;
  editedAtMs: number | null;
}
