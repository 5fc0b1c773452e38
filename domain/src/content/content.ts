import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';

export const deleteContentRequestSchema = z
  .object({ targetType: z.enum(['post', 'comment', 'listing', 'poll', 'project', 'message']), targetId: idSchema })
  .strict();
export type DeleteContentRequest = z.infer<typeof deleteContentRequestSchema>;
export type ContentType = DeleteContentRequest['targetType'];
