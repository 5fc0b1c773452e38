import type { QuerySpec } from '@lichthof/domain/core/querySpec';

export function getUnattachedMediaQuery(createdBeforeMs: number): QuerySpec {
  return {
    collection: 'media',
    filters: [
      ['attachedTo', '==', null],
      ['createdAtMs', '<', createdBeforeMs],
    ],
    orderBy: ['createdAtMs', 'asc'],
  };
}
