import { z } from 'zod/v3';
import { idSchema } from '@lichthof/domain/core/ids';
import { notificationTargetSchema } from './notifications';

export const ANDROID_CHANNEL_ID = 'default';

// The token becomes a path segment of the APNs request.
const tokenSchema = z.string().regex(/^[\w:-]{1,1024}$/);

/** An APNs token on iOS, an FCM token on Android. */
export const deviceTokenSchema = z.object({ platform: z.enum(['ios', 'android']), token: tokenSchema }).strict();
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const signOutRequestSchema = z.object({ pushToken: tokenSchema.nullish() }).strict();
export type SignOutRequest = z.infer<typeof signOutRequestSchema>;

/** The payload beside the text of a push. FCM carries only a flat map of strings. */
export const pushDataSchema = z.object({
  /** The recipient. The app ignores a push for another account. */
  userId: idSchema,
  targetType: notificationTargetSchema.shape.type,
  targetId: idSchema,
  /** The inbox entry that a tap marks as read. A chat message has none. */
  notificationId: z.string().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;
