import type { Firestore } from 'firebase-admin/firestore';
import { hasCompletedProfile } from '@lichthof/domain/accounts/users';
import { getAddressId, getEmailAddressRef, getUserRef } from './references';

export async function isActiveMember(firestore: Firestore, userId: string): Promise<boolean> {
  const user = (await getUserRef(firestore, userId).get()).data();
  return user?.status === 'active' && hasCompletedProfile(user);
}

/** `email` must be normalized with `emailSchema`. */
export async function findUserId(firestore: Firestore, email: string): Promise<string | undefined> {
  return (await getEmailAddressRef(firestore, getAddressId(email)).get()).data()?.userId;
}
