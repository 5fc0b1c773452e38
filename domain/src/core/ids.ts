import { z } from 'zod/v3';

/** A client-generated id. It becomes the document id, which makes the request idempotent. */
export const newIdSchema = z.string().uuid();

/** The id of an existing document. The pattern excludes path separators and Firestore's reserved `__name__` ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export function getBlockId(userId: string, blockedId: string): string {
  return `${userId}_${blockedId}`;
}
