import { createEqualityFilters, createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';

export function getInboxQuery(userId: string): QuerySpec {
  return { collection: 'notifications', filters: [['userId', '==', userId]], orderBy: ['createdAtMs', 'desc'] };
}

export function getUnreadNotificationsQuery(userId: string): QuerySpec {
  const inboxQuery = getInboxQuery(userId);
  return { ...inboxQuery, filters: [...inboxQuery.filters, ['readAtMs', '==', null]] };
}

export function getTargetNotificationsQuery(target: { type: string; id: string }): QuerySpec {
  return {
    collection: 'notifications',
    filters: createEqualityFilters({ 'target.type': target.type, 'target.id': target.id }),
  };
}

export function getPushTokensQuery(userId: string): QuerySpec {
  return { ...createFieldQuery('pushTokens', 'userId', '==', userId), orderBy: ['registeredAtMs', 'desc'] };
}
