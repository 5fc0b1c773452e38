import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import type { DeviceToken } from '@lichthof/domain/notifications/push';
import type { MemberSettings } from '@lichthof/domain/notifications/settings';
import { getDocumentRef } from '@lichthof/functions/core/firestore';
import { hashSha256 } from '@lichthof/functions/core/hashing';

/** The document `pushTokens/{hash of token}`. Its id makes a token belong to one account at a time. */
export interface PushToken extends DeviceToken {
  userId: string;
  registeredAtMs: number;
}

/** The document `pushReceipts/{eventId}`. The optional fields are absent until a transport fails. */
interface PushReceipt {
  expiresAtMs: number;
  failedTokenHashes?: string[];
  retryCount?: number;
}

export function getNotificationRef(firestore: Firestore, id: string): DocumentReference<InboxEntry> {
  return getDocumentRef(firestore, 'notifications', id);
}

export function getSettingsRef(firestore: Firestore, userId: string): DocumentReference<Partial<MemberSettings>> {
  return getDocumentRef(firestore, 'settings', userId);
}

export function getPushTokenRef(firestore: Firestore, token: string): DocumentReference<PushToken> {
  return getDocumentRef(firestore, 'pushTokens', hashSha256(token));
}

export function getPushReceiptRef(firestore: Firestore, eventId: string): DocumentReference<PushReceipt> {
  return getDocumentRef(firestore, 'pushReceipts', eventId);
}
