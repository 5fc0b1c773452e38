import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import { DAY_MS } from '@lichthof/domain/core/time';
import type { NoticeParams } from '@lichthof/domain/moderation/notices';
import type { PushCategory } from './settings';

export const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

export const notificationTargetSchema = z.object({
  type: z.enum(['post', 'conversation', 'listing', 'project', 'poll', 'moderationNotice', 'moderationCase']),
  id: idSchema,
});
/** The item that a tap opens. */
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/**
 * The parameters of each type. The compiler then requires a category, both texts and an icon for it.
 * App version 1.0.0 crashes on a type that it does not know, so add none while that version is in use.
 */
export interface NotificationParams extends NoticeParams {
  commentAdded: { actorName: string };
  commentMarkedHelpful: { actorName: string };
  addedToGroup: { actorName: string };
  /** `amountCents` is the new high bid. */
  outbid: { amountCents: number };
  auctionWon: { amountCents: number };
  auctionSold: { amountCents: number };
  auctionUnsold: object;
  auctionWithdrawn: object;
  savedSearchMatched: { query: string };
  applicationReceived: { actorName: string };
  applicationAccepted: object;
  applicationDeclined: object;
  applicationWithdrawn: { actorName: string };
  pollClosed: { totalVotes: number };
}

export type NotificationType = keyof NotificationParams;

export type NotificationEvent<Type extends NotificationType = NotificationType> = {
  [Name in Type]: { type: Name } & NotificationParams[Name];
}[Type];

interface NotificationFields {
  /** Derived from the event, such as `outbid_{bidId}`, so that a repeated write gives one entry. */
  id: string;
  /** The recipient. */
  userId: string;
  /** The member who caused the event. Null if the recipient must learn of it even across a block. */
  actorId: string | null;
  target: NotificationTarget;
  /** The title of the target, or null once the target is deleted. */
  title: string | null;
  /** The media key of the target's cover photo. */
  imageKey?: string | null;
  createdAtMs: number;
}

export type NewNotification = NotificationFields & NotificationEvent;

/** The document `notifications/{id}`. The server writes it, and the recipient sets `readAtMs`. */
export type InboxEntry = NewNotification & { readAtMs: number | null; expiresAtMs: number };

export function isUnread(entry: InboxEntry): boolean {
  return entry.readAtMs === null;
}

/** Sorts unread entries before read ones, and newer before older ones. */
export function compareInboxEntries(a: InboxEntry, b: InboxEntry): number {
  return Number(isUnread(b)) - Number(isUnread(a)) || b.createdAtMs - a.createdAtMs;
}

/** The toggle in Settings that controls the push of each type. Null has no toggle. The inbox receives every type. */
export const PUSH_CATEGORY_BY_TYPE: Record<NotificationType, PushCategory | null> = {
  commentAdded: 'comments',
  commentMarkedHelpful: 'comments',
  addedToGroup: 'messages',
  outbid: 'auctions',
  auctionWon: 'auctions',
  auctionSold: 'auctions',
  auctionUnsold: 'auctions',
  auctionWithdrawn: 'auctions',
  savedSearchMatched: 'savedSearches',
  applicationReceived: 'projectsAndPolls',
  applicationAccepted: 'projectsAndPolls',
  applicationDeclined: 'projectsAndPolls',
  applicationWithdrawn: 'projectsAndPolls',
  pollClosed: 'projectsAndPolls',
  contentHidden: null,
  contentRestored: null,
  accountSuspended: null,
  suspensionLifted: null,
  reportResolved: null,
};

/** Returns false for an entry that a later server release wrote, which this app cannot show. */
export function hasKnownType({ type }: InboxEntry): boolean {
  return type in PUSH_CATEGORY_BY_TYPE;
}
