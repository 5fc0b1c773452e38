import type { App } from 'firebase-admin/app';
import { ANDROID_CHANNEL_ID } from '@lichthof/domain/notifications/push';
import type { PushSender } from './pushSender';

// The payload has a fixed shape and a bounded size, so the token is the only argument that can be invalid.
const TOKEN_REJECTION_CODES: unknown[] = ['messaging/registration-token-not-registered', 'messaging/invalid-argument'];

function isTokenRejection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && TOKEN_REJECTION_CODES.includes(error.code);
}

/** Sends to Android devices with the credentials of the Firebase project. */
export function createFcmPushSender(app: App): PushSender {
  return {
    async send({ token, title, body, data }) {
      const { getMessaging } = await import('firebase-admin/messaging');
      try {
        await getMessaging(app).send({
          token,
          data,
          notification: { title, body },
          // Android replaces a shown notification that has the same tag, so a busy chat takes one row.
          android: { priority: 'high', notification: { channelId: ANDROID_CHANNEL_ID, tag: data.targetId } },
        });
        return 'sent';
      } catch (error) {
        if (isTokenRejection(error)) return 'tokenRejected';
        throw error;
      }
    },
  };
}
