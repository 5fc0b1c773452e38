import { emptyRequestSchema, type OkResult } from '@lichthof/domain/core/results';
import { toStoredFields } from '@lichthof/domain/core/storedFields';
import { defineOperation } from '@lichthof/functions/core/operation';
import { getUserRef } from './references';

/** Records a sign-out. It revokes no refresh token, because that would also sign out the member's other phones. */
export const signOut = defineOperation(
  { schema: emptyRequestSchema, access: 'account' },
  async ({ firestore, clock }, user): Promise<OkResult> => {
    await getUserRef(firestore, user.id).update(toStoredFields({ signedOutAtMs: clock.getTimeMs() }));
    return { status: 'ok' };
  },
);
