import { createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';

export function getOpenCasesQuery(): QuerySpec {
  return { collection: 'moderationCases', filters: [['state', '==', 'open']], orderBy: ['createdAtMs', 'asc'] };
}

export function getDecidedCasesQuery(): QuerySpec {
  // A range of timestamps excludes null, which marks an open case.
  return { ...createFieldQuery('moderationCases', 'decidedAtMs', '>', 0), orderBy: ['decidedAtMs', 'desc'] };
}

export function getExpiredCasesQuery(nowMs: number): QuerySpec {
  return createFieldQuery('moderationCases', 'purgeAtMs', '<=', nowMs);
}

export function getSuspendingCasesQuery(ownerId: string): QuerySpec {
  return {
    collection: 'moderationCases',
    filters: [
      ['ownerId', '==', ownerId],
      ['activeMeasures', 'array-contains', 'suspend'],
    ],
  };
}

export function getActiveModeratorsQuery(): QuerySpec {
  return {
    collection: 'users',
    filters: [
      ['role', '==', 'moderator'],
      ['status', '==', 'active'],
    ],
  };
}

export function getMemberAddressQuery(userId: string): QuerySpec {
  return createFieldQuery('emailAddresses', 'userId', '==', userId);
}

export function getCaseReportsQuery(caseId: string): QuerySpec {
  return { collection: 'reports', filters: [['caseId', '==', caseId]], orderBy: ['createdAtMs', 'asc'] };
}

export function getCaseLogQuery(caseId: string): QuerySpec {
  return { collection: 'moderationLog', filters: [['caseId', '==', caseId]], orderBy: ['createdAtMs', 'asc'] };
}
