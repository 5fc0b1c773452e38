import { useEffect, useEffectEvent, useMemo } from 'react';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { useBlockedUserIds } from '@/stores/blocks';

/** What a list screen needs, whether the list is fetched or live. */
export interface ListState<Item> {
  items: Item[];
  status: 'loading' | 'failed' | 'ready';
  nextPageStatus: 'none' | 'available' | 'loading' | 'failed';
  loadNextPage: () => void;
  /** Absent for a live list, which updates and recovers by itself. */
  refresh?: () => Promise<void>;
}

/** Returns the member whose blocking hides `item`. Define it at module level, so that its identity is stable. */
export type OwnerIdGetter<Item> = (item: Item) => string | null;

/** Removes the items of blocked members, and loads the next page if that empties the last one. */
export function useUnblockedList<Item>(list: ListState<Item>, getOwnerId?: OwnerIdGetter<Item>): ListState<Item> {
  const blockedUserIds = useBlockedUserIds();
  const items = useMemo(
    () => list.items.filter((item) => !blockedUserIds.includes(getOwnerId?.(item) ?? '')),
    [list.items, blockedUserIds, getOwnerId],
  );
  const isLastPageEmpty = !list.items.slice(-PAGE_SIZE).some((item) => items.includes(item));
  const needsNextPage = isLastPageEmpty && list.nextPageStatus === 'available';
  const loadNextPage = useEffectEvent(list.loadNextPage);
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, list.items]);

  const isSkippingPages = items.length === 0 && (needsNextPage || list.nextPageStatus === 'loading');
  return { ...list, items, status: isSkippingPages ? 'loading' : list.status };
}
