import { HttpsError, type Request } from 'firebase-functions/https';
import { hasCompletedProfile, type User } from '@lichthof/domain/accounts/users';
import { getUserRef } from '@lichthof/functions/accounts/references';
import type { Services } from '@lichthof/functions/services/services';

const ACCESS_CHECKS = {
  /** Any account, suspended ones included. */
  account: () => true,
  /** An active account, before or after profile setup. */
  active: (user) => user.status === 'active',
  member: (user) => user.status === 'active' && hasCompletedProfile(user),
  moderator: (user) => user.status === 'active' && user.role === 'moderator',
} satisfies Record<string, (user: User) => boolean>;

export type AccessLevel = keyof typeof ACCESS_CHECKS;

export function assertAccess(user: User, access: AccessLevel): void {
  if (!ACCESS_CHECKS[access](user)) {
    throw new HttpsError('permission-denied', `User ${user.id} lacks access level "${access}".`);
  }
}

/** Reads the account state from Firestore, because an ID token stays valid after a suspension. */
export async function authorizeUser({ firestore }: Services, userId: string, access: AccessLevel): Promise<User> {
  const user = (await getUserRef(firestore, userId).get()).data();
  if (!user) throw new HttpsError('unauthenticated', `User ${userId} does not exist.`);
  assertAccess(user, access);
  return user;
}

/** Returns the user id of the ID token in the `Authorization` header of an HTTP request. */
export async function authenticateRequest({ auth }: Services, request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  const { uid } = await auth.verifyIdToken(idToken).catch(() => {
    throw new HttpsError('unauthenticated', 'The Authorization header has no valid ID token.');
  });
  return uid;
}

export function assertOwner(user: User, ownerId: string | null): void {
  if (user.id !== ownerId) throw new HttpsError('permission-denied', `User ${user.id} does not own the target.`);
}
