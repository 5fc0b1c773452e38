import type { Firestore } from 'firebase-admin/firestore';
import type { User } from '@lichthof/domain/accounts/users';
import { getAddressId, getEmailAddressRef, getUserRef } from '@lichthof/functions/accounts/references';

/** Returns false if the normalized address `email` has no verified account. */
export async function setRole(firestore: Firestore, email: string, role: User['role']): Promise<boolean> {
  const address = (await getEmailAddressRef(firestore, getAddressId(email)).get()).data();
  const user = address && (await getUserRef(firestore, address.userId).get()).data();
  if (user?.status !== 'active' && user?.status !== 'suspended') return false;
  await getUserRef(firestore, user.id).update({ role });
  return true;
}
