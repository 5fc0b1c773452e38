import { createEqualityFilters, createFieldQuery, type QuerySpec } from '@lichthof/domain/core/querySpec';
import type { PostType } from './posts';

export interface FeedFilter {
  authorId?: string;
  institutionId?: string;
  type?: PostType;
  tag?: string;
}

export function getFeedQuery({ authorId, institutionId, type, tag }: FeedFilter): QuerySpec {
  const filters = createEqualityFilters({ hidden: false, authorId, institutionId, type });
  if (tag !== undefined) filters.push(['tags', 'array-contains', tag]);
  return { collection: 'posts', filters, orderBy: ['createdAtMs', 'desc'] };
}

export function getVisibleCommentsQuery(postId: string): QuerySpec {
  return {
    collection: 'comments',
    filters: createEqualityFilters({ hidden: false, postId }),
    orderBy: ['createdAtMs', 'asc'],
  };
}

export function getAllCommentsQuery(postId: string): QuerySpec {
  return createFieldQuery('comments', 'postId', '==', postId);
}
