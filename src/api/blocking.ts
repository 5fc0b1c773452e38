import { deleteDoc, doc, setDoc } from 'firebase/firestore';
import { getBlockId } from '@lichthof/domain/core/ids';
import type { Backend } from '@/services/backend';

export function createBlock({ firestore }: Backend, userId: string, blockedId: string): Promise<void> {
  return setDoc(doc(firestore, 'blocks', getBlockId(userId, blockedId)), { userId, blockedId });
}

export function deleteBlock({ firestore }: Backend, userId: string, blockedId: string): Promise<void> {
  return deleteDoc(doc(firestore, 'blocks', getBlockId(userId, blockedId)));
}
