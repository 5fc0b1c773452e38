import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getBlockId } from '@lichthof/domain/core/ids';

function getBlockRef(firestore: Firestore, userId: string, blockedId: string): DocumentReference {
  return firestore.collection('blocks').doc(getBlockId(userId, blockedId));
}

/** Returns the block documents of both directions. */
export function getMutualBlockRefs(firestore: Firestore, userIdA: string, userIdB: string): DocumentReference[] {
  return [getBlockRef(firestore, userIdA, userIdB), getBlockRef(firestore, userIdB, userIdA)];
}

/** Returns whether `userId` has blocked `blockedId`. */
export async function hasBlocked(firestore: Firestore, userId: string, blockedId: string): Promise<boolean> {
  const block = await getBlockRef(firestore, userId, blockedId).get();
  return block.exists;
}

export async function hasBlockBetween(firestore: Firestore, userIdA: string, userIdB: string): Promise<boolean> {
  const blocks = await firestore.getAll(...getMutualBlockRefs(firestore, userIdA, userIdB));
  return blocks.some(({ exists }) => exists);
}
