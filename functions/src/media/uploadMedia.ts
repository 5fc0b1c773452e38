import { unescape } from 'node:querystring';
import { z } from 'zod/v3';
import { truncateText } from '@lichthof/domain/core/text';
import { FILE_NAME_HEADER, uploadKindSchema } from '@lichthof/domain/media/media';
import { assertAccess, authenticateRequest } from '@lichthof/functions/core/access';
import type { HttpHandler } from '@lichthof/functions/core/feature';
import { defineOperation } from '@lichthof/functions/core/operation';
import { processUpload, type UploadRefusal } from './processUpload';
import { storeMedia } from './storeMedia';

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
  async (services, user, request): Promise<{ status: 'ok'; key: string } | UploadRefusal> => {
    if (request.kind !== 'avatar') assertAccess(user, 'member');
    const upload = await processUpload(request.bytes, request.kind);
    if (upload.status !== 'ok') return upload;

    const { contentType, aspectRatio, original, thumbnail } = upload;
    const key = await storeMedia(services, {
      ownerId: user.id,
      kind: request.kind,
      contentType,
      // The name of a photo is never shown and may reveal when or where it was taken.
      fileName: thumbnail ? 'photo.jpg' : request.fileName || 'document.pdf',
      aspectRatio,
      audience: { type: 'owner' },
      original,
      thumbnail,
    });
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
