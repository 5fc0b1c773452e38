import type { Firestore } from 'firebase-admin/firestore';
import type { User } from '@lichthof/domain/accounts/users';
import { findUserId } from '@lichthof/functions/accounts/lookups';
import { getUserRef } from '@lichthof/functions/accounts/references';

/** Returns false if the normalized address `email` has no verified account. */
export async function setRole(firestore: Firestore, email: string, role: User['role']): Promise<boolean> {
  const userId = await findUserId(firestore, email);
  const user = userId === undefined ? undefined : (await getUserRef(firestore, userId).get()).data();
  if (user?.status !== 'active' && user?.status !== 'suspended') return false;
  await getUserRef(firestore, user.id).update({ role });
  return true;
}
