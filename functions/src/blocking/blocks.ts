import type { Firestore } from 'firebase-admin/firestore';
import { getBlockId } from '@lichthof/domain/core/ids';

/** Returns whether `userId` has blocked `blockedId`. */
export async function hasBlocked(firestore: Firestore, userId: string, blockedId: string): Promise<boolean> {
  const block = await firestore.collection('blocks').doc(getBlockId(userId, blockedId)).get();
  return block.exists;
}

export async function hasBlockBetween(firestore: Firestore, userIdA: string, userIdB: string): Promise<boolean> {
  const blocks = await Promise.all([hasBlocked(firestore, userIdA, userIdB), hasBlocked(firestore, userIdB, userIdA)]);
  return blocks.includes(true);
}
