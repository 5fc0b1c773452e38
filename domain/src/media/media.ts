import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import { encodeValidationError, hasNoDuplicates } from '@lichthof/domain/core/validation';

export const FILE_MAX_BYTE_COUNT = 10 * 1024 * 1024;
export const IMAGE_MAX_PIXEL_COUNT = 50_000_000;
/** The longer side of a photo that the app uploads. */
export const PHOTO_MAX_SIDE_PX = 1600;
/** Carries the URI-encoded file name of an upload. A query parameter would appear in request logs. */
export const FILE_NAME_HEADER = 'X-File-Name';

export const uploadKindSchema = z.enum(['avatar', 'post', 'listing', 'chat']);
export type UploadKind = z.infer<typeof uploadKindSchema>;
export type MediaSize = 'original' | 'thumbnail';

/** What content embeds about an attached file. */
export interface Attachment {
  key: string;
  contentType: 'image/jpeg' | 'application/pdf';
  fileName: string;
  byteCount: number;
  /** Width divided by height; null for a PDF. */
  aspectRatio: number | null;
}

/** Who may download a file besides its owner. */
export type MediaAudience =
  { type: 'owner' } | { type: 'members' } | { type: 'moderators' } | { type: 'conversation'; conversationId: string };

/** The document `media/{key}`. Deleting it deletes the stored files. */
export interface Media extends Omit<Attachment, 'key'> {
  id: string;
  /** Null for evidence, which must outlast every account. */
  ownerId: string | null;
  kind: UploadKind | 'pollResult' | 'evidence';
  /** The path of the one document that uses the file; null until then. */
  attachedTo: string | null;
  audience: MediaAudience;
  hidden: boolean;
  createdAtMs: number;
}

/** The server no longer has the uploads `keys`. The app uploads those files again and repeats the request. */
export interface UploadExpiredResult {
  status: 'uploadExpired';
  keys: string[];
}

export function createMediaKeysSchema(maxCount: number): z.ZodType<string[]> {
  return z
    .array(idSchema)
    .max(maxCount, encodeValidationError('tooManyItems', maxCount))
    .refine(hasNoDuplicates, 'duplicateItem');
}

export const deleteMediaRequestSchema = z.object({ key: idSchema }).strict();

export function isImage(file: { contentType: string }): boolean {
  return file.contentType === 'image/jpeg';
}
