import { onIdTokenChanged, signInWithCustomToken, signOut as signOutOfAuth } from 'firebase/auth';
import {
  findInstitution,
  INSTITUTION_DIRECTORY_PATH,
  type InstitutionDirectory,
  type InstitutionSummary,
} from '@lichthof/domain/accounts/institutions';
import { getInstitutionsByDomainQuery } from '@lichthof/domain/accounts/queries';
import type { SignupRequest, VerificationRequest, VerificationResult } from '@lichthof/domain/accounts/signIn';
import type { ProfileRequest } from '@lichthof/domain/accounts/users';
import type { SignOutRequest } from '@lichthof/domain/notifications/push';
import type { Backend } from '@/services/backend';
import { callFunction } from './callFunction';
import { fetchDocument, fetchItems, type Unsubscribe } from './firestore';

export function fetchInstitution(backend: Backend, emailDomain: string): Promise<InstitutionSummary | null> {
  return findInstitution(emailDomain, (domain) =>
    fetchItems(backend, getInstitutionsByDomainQuery(domain), { maxCount: 1 }),
  );
}

export async function fetchInstitutionDirectory(backend: Backend): Promise<InstitutionSummary[]> {
  const directory = await fetchDocument<InstitutionDirectory>(backend, INSTITUTION_DIRECTORY_PATH);
  return directory?.institutions ?? [];
}

export async function requestSignup(backend: Backend, request: SignupRequest): Promise<void> {
  await callFunction(backend, 'requestSignup', request);
}

export async function signIn(backend: Backend, request: VerificationRequest): Promise<void> {
  const { customToken } = await callFunction<VerificationResult>(backend, 'verifyLink', request);
  await signInWithCustomToken(backend.auth, customToken);
}

export async function updateProfile(backend: Backend, request: ProfileRequest): Promise<void> {
  await callFunction(backend, 'updateProfile', request);
}

export function clearCredentials({ auth }: Backend): Promise<void> {
  return signOutOfAuth(auth);
}

export async function signOut(backend: Backend, request: SignOutRequest): Promise<void> {
  await callFunction(backend, 'signOut', request);
}

/** Reports the signed-in user id, and each new ID token. Offline, an expired token has no successor. */
export function listenToAuth(
  { auth }: Backend,
  onUserId: (userId: string | null) => void,
  onIdToken: (idToken: string | null) => void,
): Unsubscribe {
  return onIdTokenChanged(auth, (user) => {
    onUserId(user?.uid ?? null);
    if (user) user.getIdToken().then(onIdToken, () => onIdToken(null));
    else onIdToken(null);
  });
}
