import { z } from 'zod/v3';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { idSchema, newIdSchema } from '@lichthof/domain/core/ids';
import type { NotFoundResult } from '@lichthof/domain/core/results';
import { createTextSchema, truncateText } from '@lichthof/domain/core/text';
import type { UploadExpiredResult } from '@lichthof/domain/media/media';
import { contextRefSchema, type ContextRef, type MessagePreview } from './conversations';

export const MESSAGE_MAX_LENGTH = 4000;
const PREVIEW_MAX_LENGTH = 120;

export const messageTextSchema = createTextSchema({ min: 1, max: MESSAGE_MAX_LENGTH });
export const captionSchema = createTextSchema({ min: 0, max: MESSAGE_MAX_LENGTH });

export const sendMessageRequestSchema = z
  .object({
    id: newIdSchema,
    conversationId: idSchema,
    text: captionSchema.nullish(),
    imageKey: idSchema.nullish(),
    contextRef: contextRefSchema.nullish(),
  })
  .strict()
  .refine(({ text, imageKey }) => Boolean(imageKey) || messageTextSchema.safeParse(text).success, {
    path: ['text'],
    message: 'required',
  });
export type SendMessageRequest = z.input<typeof sendMessageRequestSchema>;

export type SendMessageResult =
  /** `message` is null if an earlier request stored it. */
  { status: 'ok'; message: Message | null } | NotFoundResult | UploadExpiredResult | { status: 'blocked' };

export interface Message {
  id: string;
  conversationId: string;
  senderId: string;
  sender: Profile;
  text: string | null;
  imageKey: string | null;
  imageAspectRatio: number | null;
  contextRef: ContextRef | null;
  isDeleted: boolean;
  hidden: boolean;
  sentAtMs: number;
}

/** The changes that erase the content of a message and keep its position. */
export const DELETED_MESSAGE_FIELDS = {
  text: null,
  imageKey: null,
  imageAspectRatio: null,
  contextRef: null,
  isDeleted: true,
} satisfies Partial<Message>;

/** A hidden message has the preview of a deleted one. */
export function getMessagePreview(message: Message): MessagePreview {
  const { id, senderId, sender, text, imageKey, isDeleted } = message.hidden
    ? { ...message, ...DELETED_MESSAGE_FIELDS }
    : message;
  return {
    id,
    senderId,
    senderName: getFirstName(sender.displayName),
    text: text === null ? null : truncateText(text, PREVIEW_MAX_LENGTH),
    hasImage: imageKey !== null,
    isDeleted,
  };
}

export function getImageKeys({ imageKey }: Pick<Message, 'imageKey'>): string[] {
  return imageKey === null ? [] : [imageKey];
}
