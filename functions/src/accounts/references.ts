import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { SignInChallenge } from '@lichthof/domain/accounts/signIn';
import type { Profile, User } from '@lichthof/domain/accounts/users';
import { getDocumentRef } from '@lichthof/functions/core/firestore';
import { hashSha256 } from '@lichthof/functions/core/hashing';

/** The document `emailAddresses/{addressId}`, which makes an address belong to exactly one account. */
export interface EmailAddress {
  userId: string;
  sendTimesMs: number[];
}

export function getAddressId(email: string): string {
  return hashSha256(email);
}

export function getEmailAddressRef(firestore: Firestore, addressId: string): DocumentReference<EmailAddress> {
  return getDocumentRef(firestore, 'emailAddresses', addressId);
}

export function getChallengeRef(firestore: Firestore, tokenHash: string): DocumentReference<SignInChallenge> {
  return getDocumentRef(firestore, 'signInChallenges', tokenHash);
}

export function getUserRef(firestore: Firestore, userId: string): DocumentReference<User> {
  return getDocumentRef(firestore, 'users', userId);
}

export function getProfileRef(firestore: Firestore, userId: string): DocumentReference<Profile> {
  return getDocumentRef(firestore, 'profiles', userId);
}
