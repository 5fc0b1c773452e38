import type { Firestore } from 'firebase-admin/firestore';
import { getEmailDomain } from '@lichthof/domain/accounts/email';
import { findInstitution, type InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { getInstitutionsByDomainQuery } from '@lichthof/domain/accounts/queries';
import { hasCompletedProfile } from '@lichthof/domain/accounts/users';
import { fetchItems } from '@lichthof/functions/core/firestore';
import { getAddressId, getEmailAddressRef, getUserRef } from './references';

export async function isActiveMember(firestore: Firestore, userId: string): Promise<boolean> {
  const user = (await getUserRef(firestore, userId).get()).data();
  return user?.status === 'active' && hasCompletedProfile(user);
}

/** `email` must be normalized with `emailSchema`. */
export async function findUserId(firestore: Firestore, email: string): Promise<string | undefined> {
  return (await getEmailAddressRef(firestore, getAddressId(email)).get()).data()?.userId;
}

export function fetchInstitution(firestore: Firestore, email: string): Promise<InstitutionSummary | null> {
  return findInstitution(getEmailDomain(email), (domain) =>
    fetchItems(firestore, getInstitutionsByDomainQuery(domain), 1),
  );
}
