import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { hasCompletedProfile, type User } from '@lichthof/domain/accounts/users';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { hasBlocked } from '@lichthof/functions/blocking/blocks';

export function assertConversationMember(user: User, conversation: Conversation): void {
  if (!conversation.memberIds.includes(user.id)) {
    throw new HttpsError('permission-denied', `User ${user.id} is not a member of conversation ${conversation.id}.`);
  }
}

export async function isActiveMember(firestore: Firestore, userId: string): Promise<boolean> {
  const user = (await getUserRef(firestore, userId).get()).data();
  return user?.status === 'active' && hasCompletedProfile(user);
}

export async function hasBlockBetween(firestore: Firestore, userIdA: string, userIdB: string): Promise<boolean> {
  const blocks = await Promise.all([hasBlocked(firestore, userIdA, userIdB), hasBlocked(firestore, userIdB, userIdA)]);
  return blocks.includes(true);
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
