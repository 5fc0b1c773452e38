import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import { DAY_MS } from '@lichthof/domain/core/time';

export const SHARE_PATH = 'share';
// Messengers append tracking parameters and fragments.
const SHARE_PATH_PATTERN = new RegExp(`^/?${SHARE_PATH}/([^/]+)/([^/?#]+)/?(?:[?#].*)?$`);
const PENDING_LINK_LIFETIME_MS = DAY_MS;

const shareTargetSchema = z.object({ type: z.enum(['post', 'listing', 'project', 'poll']), id: idSchema });
export type ShareTarget = z.infer<typeof shareTargetSchema>;

/** A link that the app received and has not opened yet. */
export interface PendingLink {
  target: ShareTarget;
  receivedAtMs: number;
}

/** Returns a path without a leading slash, so that it can follow an app scheme. */
export function getSharePath({ type, id }: ShareTarget): string {
  return `${SHARE_PATH}/${type}/${id}`;
}

export function getShareUrl(publicOrigin: string, target: ShareTarget): string {
  return `${publicOrigin}/${getSharePath(target)}`;
}

/** Returns null unless `path` is the path of a share link with a known type and a valid id. */
export function parseSharePath(path: string): ShareTarget | null {
  const [, type, id] = SHARE_PATH_PATTERN.exec(path) ?? [];
  return shareTargetSchema.safeParse({ type, id }).data ?? null;
}

/** Returns null unless `url` is one of `prefixes` followed by the path of a share link. */
export function parseShareUrl(url: string, prefixes: string[]): ShareTarget | null {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  return prefix === undefined ? null : parseSharePath(url.slice(prefix.length));
}

/** Returns null for an expired link, so that a sign-in days later starts on the feed. */
export function getPendingTarget(link: PendingLink | null, nowMs: number): ShareTarget | null {
  return link && nowMs - link.receivedAtMs < PENDING_LINK_LIFETIME_MS ? link.target : null;
}
