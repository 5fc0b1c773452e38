import { createEqualityFilters, createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';
import { getMemberAudiences, type Poll } from './polls';
import { getTalliesPath } from './tallies';

/** Lists open polls by creation time and closed polls by closing time, the latest first. */
export function getVisiblePollsQuery(institutionId: string, state: Poll['state']): QuerySpec {
  return {
    collection: 'polls',
    filters: [
      ...createEqualityFilters({ hidden: false, state }),
      ['audience', 'in', getMemberAudiences(institutionId)],
    ],
    orderBy: [state === 'open' ? 'createdAtMs' : 'closesAtMs', 'desc'],
  };
}

export function getOwnPollsQuery(creatorId: string): QuerySpec {
  return { collection: 'polls', filters: createEqualityFilters({ creatorId }), orderBy: ['createdAtMs', 'desc'] };
}

export function getDuePollsQuery(nowMs: number): QuerySpec {
  return {
    collection: 'polls',
    filters: [
      ['state', '==', 'open'],
      ['closesAtMs', '<=', nowMs],
    ],
    orderBy: ['closesAtMs', 'asc'],
  };
}

export function getPendingPdfPollsQuery(): QuerySpec {
  return createFieldQuery('polls', 'isPdfPending', '==', true);
}

export function getPollsByHashQuery(resultHash: string): QuerySpec {
  return createFieldQuery('polls', 'resultHash', '==', resultHash);
}

export function getTalliesQuery(pollId: string): QuerySpec {
  return { collection: getTalliesPath(pollId), filters: [] };
}

export function getOptionVotesQuery(pollId: string, optionId: string): QuerySpec {
  return {
    collection: 'votes',
    filters: [
      ['pollId', '==', pollId],
      ['optionIds', 'array-contains', optionId],
    ],
    orderBy: ['createdAtMs', 'asc'],
  };
}

export function getAllVotesQuery(pollId: string): QuerySpec {
  return createFieldQuery('votes', 'pollId', '==', pollId);
}
