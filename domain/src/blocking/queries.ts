import { createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';

export function getBlocksQuery(userId: string): QuerySpec {
  return createFieldQuery('blocks', 'userId', '==', userId);
}
