import { randomUUID } from 'node:crypto';
import { unescape } from 'node:querystring';
import { z } from 'zod/v3';
import { truncateText } from '@lichthof/domain/core/text';
import { FILE_NAME_HEADER, uploadKindSchema } from '@lichthof/domain/media/media';
import { assertAccess, authenticateRequest } from '@lichthof/functions/core/access';
import type { HttpHandler } from '@lichthof/functions/core/feature';
import { defineOperation } from '@lichthof/functions/core/operation';
import { processUpload, THUMBNAIL_CONTENT_TYPE, type UploadRefusal } from './processUpload';
import { getFilePath, getMediaRef } from './references';

const FILE_NAME_MAX_LENGTH = 120;

const HTTP_STATUS_CODES = {
  ok: 200,
  tooLarge: 413,
  tooManyPixels: 413,
  empty: 415,
  unsupportedType: 415,
  damaged: 415,
  rateLimited: 429,
};

const uploadSchema = z.object({
  kind: uploadKindSchema,
  fileName: z.string().transform((fileName) => truncateText(fileName, FILE_NAME_MAX_LENGTH)),
  bytes: z.instanceof(Buffer),
});

export const storeUpload = defineOperation(
  { schema: uploadSchema, rateLimit: 'uploads', access: 'active' },
  async ({ firestore, fileStore, clock }, user, request): Promise<{ status: 'ok'; key: string } | UploadRefusal> => {
    if (request.kind !== 'avatar') assertAccess(user, 'member');
    const upload = await processUpload(request.bytes, request.kind);
    if (upload.status !== 'ok') return upload;

    const key = randomUUID();
    const { contentType, aspectRatio, original, thumbnail } = upload;
    // The document is written first, so the purge job also finds the files of an interrupted upload.
    await getMediaRef(firestore, key).create({
      id: key,
      ownerId: user.id,
      kind: request.kind,
      contentType,
      // The name of a photo is never shown and may reveal when or where it was taken.
      fileName: thumbnail ? 'photo.jpg' : request.fileName || 'document.pdf',
      byteCount: original.length,
      aspectRatio,
      attachedTo: null,
      audience: { type: 'owner' },
      hidden: false,
      createdAtMs: clock.getTimeMs(),
    });
    await Promise.all([
      fileStore.put(getFilePath(key, 'original'), original, contentType),
      thumbnail && fileStore.put(getFilePath(key, 'thumbnail'), thumbnail, THUMBNAIL_CONTENT_TYPE),
    ]);
    return { status: 'ok', key };
  },
);

export const uploadMedia: HttpHandler = async (services, request, response) => {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  const caller = { userId: await authenticateRequest(services, request), ipAddress: '' };
  const result = await storeUpload(services, caller, {
    kind: request.query.kind,
    fileName: unescape(request.get(FILE_NAME_HEADER) ?? ''),
    // rawBody is undefined for a request without a body or without a Content-Type.
    bytes: request.rawBody ?? Buffer.alloc(0),
  });
  response.status(HTTP_STATUS_CODES[result.status]).json(result);
};
