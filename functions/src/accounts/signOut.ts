import type { OkResult } from '@lichthof/domain/core/results';
import { signOutRequestSchema } from '@lichthof/domain/notifications/push';
import { defineOperation } from '@lichthof/functions/core/operation';
import { removePushToken } from '@lichthof/functions/notifications/pushTokens';

/** Ends the pushes to one device. It revokes no refresh token, because that would sign out the member's other phones. */
export const signOut = defineOperation(
  { schema: signOutRequestSchema, access: 'account' },
  async ({ firestore }, user, { pushToken }): Promise<OkResult> => {
    if (pushToken) await removePushToken(firestore, user.id, pushToken);
    return { status: 'ok' };
  },
);
