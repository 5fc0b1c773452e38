import { createHash } from 'node:crypto';

/** Returns the lower-case hex digest of the UTF-8 bytes of `text`. */
export function hashSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
