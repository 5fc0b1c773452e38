import { createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';

export function getInstitutionsByDomainQuery(domain: string): QuerySpec {
  return createFieldQuery('institutions', 'emailDomains', 'array-contains', domain);
}

export function getAddressChallengesQuery(addressId: string): QuerySpec {
  return createFieldQuery('signInChallenges', 'addressId', '==', addressId);
}

export function getPendingUsersQuery(createdBeforeMs: number): QuerySpec {
  return {
    collection: 'users',
    filters: [
      ['status', '==', 'pending'],
      ['createdAtMs', '<', createdBeforeMs],
    ],
    orderBy: ['createdAtMs', 'asc'],
  };
}
