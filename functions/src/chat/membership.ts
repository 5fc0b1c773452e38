import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { User } from '@lichthof/domain/accounts/users';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import { isActiveMember } from '@lichthof/functions/accounts/lookups';
import { hasBlocked } from '@lichthof/functions/blocking/blocks';

export function assertConversationMember(user: User, conversation: Conversation): void {
  if (!conversation.memberIds.includes(user.id)) {
    throw new HttpsError('permission-denied', `User ${user.id} is not a member of conversation ${conversation.id}.`);
  }
}

/** Returns those of `userIds` who are active and have not blocked `adminId`. */
export async function filterAddableUsers(firestore: Firestore, adminId: string, userIds: string[]): Promise<string[]> {
  const addableIds = await Promise.all(
    userIds.map(async (userId) => {
      const [isActive, isBlocking] = await Promise.all([
        isActiveMember(firestore, userId),
        hasBlocked(firestore, userId, adminId),
      ]);
      return isActive && !isBlocking ? [userId] : [];
    }),
  );
  return addableIds.flat();
}
