import { HttpsError } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod/v3';
import type { User } from '@lichthof/domain/accounts/users';
import { idSchema } from '@lichthof/domain/core/ids';
import { isImage, type Media, type MediaSize } from '@lichthof/domain/media/media';
import { authenticateRequest, authorizeUser } from '@lichthof/functions/core/access';
import type { HttpHandler } from '@lichthof/functions/core/feature';
import { parseRequest } from '@lichthof/functions/core/operation';
import type { Services } from '@lichthof/functions/services/services';
import { THUMBNAIL_CONTENT_TYPE } from './processUpload';
import { getFilePath, getMediaRef } from './references';

const downloadSchema = z.object({ key: idSchema, size: z.enum(['original', 'thumbnail']).default('original') });

// Counts in memory, per instance: a Firestore counter would add a read and a write to every image.
const downloadLimiter = new RateLimiterMemory({ points: 1200, duration: 60 });

async function isInMediaAudience({ firestore }: Services, user: User, { audience }: Media): Promise<boolean> {
  if (audience.type === 'moderators') return user.role === 'moderator';
  if (audience.type !== 'conversation') return audience.type === 'members';
  const conversation = await firestore.collection('conversations').doc(audience.conversationId).get();
  const memberIds: string[] = conversation.get('memberIds') ?? [];
  return memberIds.includes(user.id) && conversation.get('hidden') !== true;
}

export async function readMedia(
  services: Services,
  userId: string,
  { key, size }: { key: string; size: MediaSize },
): Promise<{ contentType: string; bytes: Buffer }> {
  const [user, snapshot] = await Promise.all([
    authorizeUser(services, userId, 'active'),
    getMediaRef(services.firestore, key).get(),
  ]);
  const media = snapshot.data();
  if (!media) throw new HttpsError('not-found', `Media ${key} does not exist.`);
  const canRead = media.ownerId === userId || (!media.hidden && (await isInMediaAudience(services, user, media)));
  if (!canRead) throw new HttpsError('permission-denied', `User ${userId} may not read media ${key}.`);

  const isThumbnail = size === 'thumbnail' && isImage(media);
  const bytes = await services.fileStore.get(getFilePath(key, isThumbnail ? 'thumbnail' : 'original'));
  if (!bytes) throw new HttpsError('not-found', `Media ${key} has no stored file.`);
  return { contentType: isThumbnail ? THUMBNAIL_CONTENT_TYPE : media.contentType, bytes };
}

export const getMedia: HttpHandler = async (services, request, response) => {
  const userId = await authenticateRequest(services, request);
  await downloadLimiter.consume(userId).catch(() => {
    throw new HttpsError('resource-exhausted', `User ${userId} exceeded the download rate limit.`);
  });
  const { contentType, bytes } = await readMedia(services, userId, parseRequest(downloadSchema, request.query));
  response
    .set({
      'Content-Type': contentType,
      'Content-Disposition': 'attachment',
      'X-Content-Type-Options': 'nosniff',
      // The app's image cache, which sign-out erases, is the only place that may keep a copy.
      'Cache-Control': 'no-store',
    })
    .send(bytes);
};
